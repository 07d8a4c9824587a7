import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import {
  ActionButton,
  FormTextField,
  Sheet,
  useStableCallback,
} from '../../../components';
import { drawingTextForm } from '../forms';

const resolver = zodResolver(drawingTextForm);

interface Props {
  /** The text to start from. Null closes the sheet. */
  text: string | null;
  onFinish(text: string | null): void;
}

export function DrawingTextSheet({ text, onFinish }: Props) {
  const { control, formState, handleSubmit, reset } = useForm({
    resolver,
    defaultValues: { text: '' },
  });
  const finish = useStableCallback(onFinish);
  const submit = handleSubmit(values => finish(values.text));
  const cancel = () => finish(null);

  useEffect(() => {
    if (text !== null) {
      reset({ text });
    }
  }, [text, reset]);

  const footer = (
    <>
      <ActionButton grow kind="outlined" label="Cancel" onPress={cancel} />
      <ActionButton grow label={text ? 'Apply' : 'Add'} onPress={submit} />
    </>
  );
  return (
    <Sheet
      open={text !== null}
      onClose={cancel}
      title={text ? 'Edit text' : 'Add text'}
      footer={footer}
      unsaved={formState.isDirty}
    >
      <FormTextField
        control={control}
        name="text"
        label="Text"
        placeholder="e.g. Breakout"
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
