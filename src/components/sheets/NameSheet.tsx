import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { nameSchema } from '../../contract/records';
import { ActionButton } from '../ActionButton';
import { FormTextField } from '../fields/FormTextField';
import { useStableCallback } from '../useStableCallback';
import { Sheet, type SheetBasics } from './Sheet';

const resolver = zodResolver(z.object({ name: nameSchema }));

interface Props extends SheetBasics {
  initialName?: string;
  placeholder?: string;
  submitLabel: string;
  onSubmit(name: string): void;
  /** More fields, under the name. */
  children?: ReactNode;
}

/** Asks for a list's or a portfolio's name. A valid one calls `onClose`, then `onSubmit`. */
export function NameSheet({
  initialName = '',
  placeholder,
  submitLabel,
  onSubmit,
  children,
  ...sheet
}: Props) {
  const { control, formState, handleSubmit, reset } = useForm({
    resolver,
    defaultValues: { name: initialName },
  });

  useEffect(() => {
    if (sheet.open) {
      reset({ name: initialName });
    }
  }, [sheet.open, initialName, reset]);

  // The return key still works while the sheet slides away, and must not submit again.
  const accept = useStableCallback(({ name }: { name: string }) => {
    if (sheet.open) {
      sheet.onClose();
      onSubmit(name);
    }
  });
  const submit = handleSubmit(accept);

  const footer = (
    <>
      <ActionButton
        grow
        kind="outlined"
        label="Cancel"
        onPress={sheet.onClose}
      />
      <ActionButton grow label={submitLabel} onPress={submit} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer} unsaved={formState.isDirty}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={placeholder}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => submit()}
      />
      {children}
    </Sheet>
  );
}
