import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { AlertRule } from '../../store/alerts/rules';
import type { PriceAlert } from '../../types';
import { toDecimalText } from '../../utils/parseDecimal';
import { alertFormSchema, type AlertFormValues } from './alertForm';

const resolver = zodResolver(alertFormSchema);

/** `chosenSymbol` is the route's, which Search changes while the other fields keep what was typed. */
export function useAlertForm(
  saved: PriceAlert | undefined,
  chosenSymbol: string | undefined,
): UseFormReturn<AlertFormValues, unknown, AlertRule> {
  const form = useForm({
    resolver,
    defaultValues: {
      symbol: chosenSymbol ?? saved?.symbol ?? '',
      condition: saved?.condition ?? 'above',
      value: saved ? toDecimalText(saved.value) : '',
    },
  });

  const { setValue } = form;
  useEffect(() => {
    if (chosenSymbol) {
      setValue('symbol', chosenSymbol, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }, [chosenSymbol, setValue]);

  return form;
}
