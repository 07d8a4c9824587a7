import { Field, Segments } from '../../../components';
import type { FieldProps } from '../../../components/fields/Field';
import { CURRENCIES } from '../helpers';

const COLUMNS = 4;

interface Props extends FieldProps {
  /** Empty while none is chosen. */
  value: string;
  onChange(currency: string): void;
}

export function CurrencyField({ value, onChange, ...field }: Props) {
  return (
    <Field {...field}>
      <Segments
        label={field.label}
        options={CURRENCIES}
        columns={COLUMNS}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
