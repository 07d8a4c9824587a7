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
import type { PenceQuestion } from '../../shared/PenceSheet';
import { explain, explainKnockOn } from '../explain';
import { useMoney } from '../useMoney';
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
  question: PenceQuestion | null;
  dropQuestion(): void;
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
  const money = useMoney(currency);
  const [question, setQuestion] = useState<PenceQuestion | null>(null);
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

  function askAboutPence({ field, typed }: PenceDoubt) {
    setQuestion({
      typed,
      describe: pounds => `Save at ${money.entered(pounds)} a share`,
      onChoose(pounds) {
        form.setValue(field, toDecimalText(pounds), { shouldDirty: true });
        form.handleSubmit(save)();
      },
    });
  }

  const submit = form.handleSubmit(entry => {
    if (!currency) {
      return setError('root', {
        message: 'Choose the currency that you paid in.',
      });
    }
    const doubt = entry.price !== edited?.price && findPence(entry, context);
    return doubt ? askAboutPence(doubt) : save(entry);
  });

  return {
    form,
    context,
    submit,
    question,
    dropQuestion: () => setQuestion(null),
    leave,
    leavePrompt: prompt,
  };
}
