import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useLeaveGuard, useToast } from '../../../components';
import { useAppDispatch } from '../../../hooks/useStore';
import type { Problem } from '../../../ledger';
import { useServices } from '../../../services/ServicesContext';
import { recordTransaction } from '../../../store/portfolio';
import { localDate } from '../../../utils/formatDate';
import { toDecimalText } from '../../../utils/parseDecimal';
import { explain, explainKnockOn } from '../explain';
import {
  blankValues,
  entrySchema,
  fieldAtFault,
  savedValues,
  type EntryValues,
  type ReadEntry,
} from './entryValues';
import { findPence, type PenceDoubt } from './findPence';
import {
  useEntryContext,
  type EntryContext,
  type Target,
} from './useEntryContext';

const resolver = zodResolver(entrySchema);

/** What each group of fields is given. */
export interface FieldsProps {
  form: UseFormReturn<EntryValues, unknown, ReadEntry>;
  context: EntryContext;
}

interface EntryForm extends FieldsProps {
  submit(): void;
  doubt: PenceDoubt | null;
  dropDoubt(): void;
  /** Saves with this figure, in pounds, in place of the doubted one. */
  settleDoubt(field: PenceDoubt['field'], pounds: number): void;
  leave(): void;
  leavePrompt: ReactNode;
}

export function useEntryForm(target: Target): EntryForm {
  const { symbol, portfolioId, edited } = target;
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const toast = useToast();
  const [defaultValues] = useState(() =>
    edited ? savedValues(edited) : blankValues(localDate(clock.now())),
  );
  const form = useForm<EntryValues, unknown, ReadEntry>({
    resolver,
    defaultValues,
  });
  const { control, clearErrors, setError } = form;
  const [type, date, chosenCurrency] = useWatch({
    control,
    name: ['type', 'date', 'currency'],
  });
  const context = useEntryContext(target, date, chosenCurrency);
  const { currency } = context.place;
  const { prompt, leave } = useLeaveGuard(form.formState.isDirty);
  const [doubt, setDoubt] = useState<PenceDoubt | null>(null);
  // The form still takes taps while it slides away.
  const saved = useRef(false);

  useEffect(
    () => clearErrors(),
    [clearErrors, type, date, currency, portfolioId],
  );

  function refuse(problem: Problem) {
    if (context.ledger.some(row => row === problem.entry)) {
      setError('root', { message: explainKnockOn(problem) });
    } else {
      const field = fieldAtFault(problem, form.getValues('paidAs'));
      setError(field, { message: explain(problem) }, { shouldFocus: true });
    }
  }

  function save(entry: ReadEntry) {
    if (saved.current) {
      return;
    }
    const problem = dispatch(
      recordTransaction({
        ...entry,
        id: edited?.id,
        portfolioId,
        symbol,
        currency,
      }),
    );
    if (problem) {
      return refuse(problem);
    }
    saved.current = true;
    toast(edited ? 'Transaction updated' : 'Transaction added');
    leave();
  }

  const submit = form.handleSubmit(entry => {
    if (!currency) {
      return setError('root', {
        message: 'Choose the currency that you paid in.',
      });
    }
    const found = entry.price !== edited?.price && findPence(entry, context);
    return found ? setDoubt(found) : save(entry);
  });

  return {
    form,
    context,
    submit,
    doubt,
    dropDoubt: () => setDoubt(null),
    settleDoubt(field, pounds) {
      form.setValue(field, toDecimalText(pounds), { shouldDirty: true });
      form.handleSubmit(save)();
    },
    leave,
    leavePrompt: prompt,
  };
}
