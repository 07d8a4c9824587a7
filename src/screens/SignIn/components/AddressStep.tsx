import { useFormState, type UseFormReturn } from 'react-hook-form';
import { ActionButton, FormPage, FormTextField } from '../../../components';
import { mailCode } from '../../../services/accountApi';
import { useServices } from '../../../services/ServicesContext';
import { describeFailure } from '../../../store/account/describeFailure';
import { TITLE } from '../helpers';
import { Failure } from './Failure';
import { StepIntro } from './StepIntro';

interface Props {
  form: UseFormReturn<{ email: string }>;
  onDone(email: string): void;
}

export function AddressStep({ form, onDone }: Props) {
  const { backend } = useServices();
  const { control, handleSubmit, setError } = form;
  const { errors, isSubmitting } = useFormState({ control });

  const send = handleSubmit(async ({ email }) => {
    try {
      await mailCode(backend, email);
      onDone(email);
    } catch (error) {
      setError('root', { message: describeFailure(error) });
    }
  });

  return (
    <FormPage
      title={TITLE}
      notice={<Failure message={errors.root?.message} />}
      footer={
        <ActionButton
          grow
          label="Send code"
          busy={isSubmitting}
          onPress={send}
        />
      }
    >
      <StepIntro icon="cloud-sync-outline" title="Back up and sync">
        Keep your lists, portfolios, charts and alerts the same on every phone.
      </StepIntro>
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        hint="We send you a code. A new address starts a new account."
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={isSubmitting ? undefined : () => send()}
      />
      <ActionButton
        kind="text"
        label="I already have a code"
        disabled={isSubmitting}
        onPress={handleSubmit(({ email }) => onDone(email))}
      />
    </FormPage>
  );
}
