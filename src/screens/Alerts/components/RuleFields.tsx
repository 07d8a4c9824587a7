import { useController, useWatch, type Control } from 'react-hook-form';
import {
  Field,
  FormTextField,
  Segments,
  type Segment,
} from '../../../components';
import type { Quote } from '../../../contract/market';
import type { AlertCondition, AlertRule } from '../../../store/alerts/rules';
import { explain, type AlertFormValues } from '../alertForm';
import { SymbolChoice } from './SymbolChoice';

const CONDITIONS: Segment<AlertCondition>[] = [
  { value: 'above', label: 'Price above' },
  { value: 'below', label: 'Price below' },
  { value: 'pctChange', label: '% change' },
];

interface Props {
  control: Control<AlertFormValues, unknown, AlertRule>;
  quote: Quote | undefined;
  onSubmit(): void;
}

export function RuleFields({ control, quote, onSubmit }: Props) {
  const symbol = useController({ control, name: 'symbol' });
  // What the value may be depends on the condition.
  const { field: condition } = useController({
    control,
    name: 'condition',
    rules: { deps: 'value' },
  });
  const value = useWatch({ control, name: 'value' });
  const percent = condition.value === 'pctChange';

  return (
    <>
      <SymbolChoice
        symbol={symbol.field.value}
        quote={quote}
        error={symbol.fieldState.error?.message}
      />
      <Field label="Condition">
        <Segments
          label="Condition"
          options={CONDITIONS}
          value={condition.value}
          onChange={condition.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="value"
        label={percent ? 'Day change beyond' : 'Price'}
        suffix={percent ? '%' : quote?.currency}
        hint={explain(
          { symbol: symbol.field.value, condition: condition.value, value },
          quote,
        )}
        inputMode="decimal"
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
