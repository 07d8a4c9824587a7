import { FormTextField, useStyles } from '../../../../components';
import type { TextFieldProps } from '../../../../components/fields/TextField';
import type { NumberName } from '../../form/entryValues';
import type { FieldsProps } from '../../form/useEntryForm';
import { formStyles } from '../../styles/TransactionForm.styles';

interface Props
  extends Pick<TextFieldProps, 'label' | 'hint' | 'suffix' | 'placeholder'> {
  form: FieldsProps['form'];
  name: NumberName;
  whole?: boolean;
}

/** Shares a line with its neighbour where there is room. */
export function NumberField({ form, whole, ...field }: Props) {
  return (
    <FormTextField
      {...field}
      control={form.control}
      inputMode={whole ? 'numeric' : 'decimal'}
      selectTextOnFocus={whole}
      onChangeText={() => form.clearErrors('root')}
      style={useStyles(formStyles).half}
    />
  );
}
