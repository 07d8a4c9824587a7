import { useController } from 'react-hook-form';
import {
  DateField,
  Field,
  FormTextField,
  Segments,
} from '../../../../components';
import { TRANSACTION_TYPES } from '../../../../contract/records';
import { TRADES } from '../../../../ledger';
import type { Target } from '../../form/useEntryContext';
import type { FieldsProps } from '../../form/useEntryForm';
import { CurrencyField } from '../CurrencyField';
import { DividendFields } from './DividendFields';
import { SplitFields } from './SplitFields';
import { TradeFields } from './TradeFields';

const TYPES = TRANSACTION_TYPES.map(value => ({ value, label: value }));
const TYPES_A_LINE = 3;

export function EntryFields({
  target: { symbol, edited },
  ...fields
}: FieldsProps & { target: Target }) {
  const { control } = fields.form;
  const type = useController({ control, name: 'type' }).field;
  const date = useController({ control, name: 'date' }).field;
  const currency = useController({ control, name: 'currency' }).field;
  const trade = TRADES[type.value];
  return (
    <>
      <Field label="Type">
        <Segments
          label="Type"
          options={TYPES}
          columns={TYPES_A_LINE}
          value={type.value}
          onChange={type.onChange}
        />
      </Field>
      <DateField
        label="Date"
        value={date.value}
        onChange={date.onChange}
        error={fields.form.formState.errors.date?.message}
      />
      {trade && (
        <TradeFields
          {...fields}
          symbol={symbol}
          closes={trade.opens ? undefined : trade.side}
        />
      )}
      {type.value === 'Dividend' && (
        <DividendFields
          {...fields}
          keepsShares={edited?.type === 'Dividend' && edited.quantity > 0}
        />
      )}
      {type.value === 'Split' && <SplitFields form={fields.form} />}
      {fields.context.asksCurrency && (
        <CurrencyField
          label="Currency"
          hint={`Later transactions in ${symbol} will use it too.`}
          value={currency.value}
          onChange={currency.onChange}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional"
        multiline
      />
    </>
  );
}
