import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import {
  ActionButton,
  FormPage,
  FormTextField,
  useStyles,
  useToast,
} from '../../../components';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../../contract/account';
import { useAppDispatch } from '../../../hooks/useStore';
import { mailCode } from '../../../services/accountApi';
import { Refusal } from '../../../services/callBackend';
import { useServices } from '../../../services/ServicesContext';
import { describeFailure } from '../../../store/account/describeFailure';
import { signIn } from '../../../store/account/session';
import { codeResolver, TITLE } from '../helpers';
import { signInStyles } from '../styles/SignIn.styles';
import { Failure } from './Failure';
import { StepIntro } from './StepIntro';

interface Props {
  email: string;
  bringAlong: boolean;
  onChangeAddress(): void;
  onDone(): void;
}

export function CodeStep({
  email,
  bringAlong,
  onChangeAddress,
  onDone,
}: Props) {
  const styles = useStyles(signInStyles);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { backend } = useServices();
  const [resending, setResending] = useState(false);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: codeResolver,
    defaultValues: { code: '' },
  });
  const { errors, isSubmitting } = formState;

  function showFailure(error: unknown) {
    const isWrong = error instanceof Refusal && error.code === 'WRONG_CODE';
    setError(isWrong ? 'code' : 'root', { message: describeFailure(error) });
  }

  const submit = handleSubmit(({ code }) =>
    dispatch(signIn({ email, code, bringAlong })).then(onDone, showFailure),
  );

  async function resend() {
    setResending(true);
    try {
      await mailCode(backend, email);
      reset();
      toast('A new code is on its way');
    } catch (error) {
      showFailure(error);
    }
    setResending(false);
  }

  return (
    <FormPage
      title={TITLE}
      notice={<Failure message={errors.root?.message} />}
      footer={
        <ActionButton
          grow
          label="Sign in"
          busy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <StepIntro icon="email-outline" title="Check your email">
        Enter the {CODE_LENGTH}-digit code sent to {email}.
      </StepIntro>
      <FormTextField
        control={control}
        name="code"
        label="Code"
        hint={`It works for ${CODE_LIFETIME_MINUTES} minutes.`}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={isSubmitting ? undefined : () => submit()}
      />
      <View style={styles.links}>
        <ActionButton
          kind="text"
          label="Send a new code"
          busy={resending}
          disabled={isSubmitting}
          onPress={resend}
        />
        <ActionButton
          kind="text"
          label="Change address"
          disabled={isSubmitting}
          onPress={onChangeAddress}
        />
      </View>
    </FormPage>
  );
}
