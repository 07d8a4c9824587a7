import { zodResolver } from '@hookform/resolvers/zod';
import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import {
  AppText,
  ActionButton,
  Field,
  FormTextField,
  Sheet,
  useStableCallback,
  useStyles,
} from '../../../components';
import { takesInk, type Params } from '../../../indicators';
import type { IndicatorSetup } from '../../../store/workspace';
import { toDecimalText } from '../../../utils/parseDecimal';
import { paramsForm } from '../forms';
import { chartSheetStyles } from '../styles/sheets.styles';
import { InkPicker } from './InkPicker';

interface Props {
  open: boolean;
  onClose(): void;
  /** Read once, when the form is mounted. */
  initial: IndicatorSetup;
  submitLabel: string;
  onSubmit(setup: IndicatorSetup): void;
}

const asTyped = (params: Params) =>
  mapValues(params, value => toDecimalText(value));

export function IndicatorForm({
  initial,
  submitLabel,
  onSubmit,
  ...sheet
}: Props) {
  const { definition } = initial;
  const styles = useStyles(chartSheetStyles);
  const [ink, setInk] = useState(initial.ink);
  const { control, formState, handleSubmit, reset, trigger } = useForm({
    resolver: zodResolver(paramsForm(definition)),
    defaultValues: asTyped(initial.params),
  });
  const rules = Object.entries(definition.params);

  // The return key still works while the sheet slides away.
  const accept = useStableCallback((params: Params) => {
    if (sheet.open) {
      sheet.onClose();
      onSubmit({ definition, params, ink });
    }
  });
  const apply = handleSubmit(accept);
  // Changing one field can mend a fault that is shown at another.
  const { isSubmitted } = formState;
  const recheck = () => isSubmitted && trigger();
  const restoreDefaults = () =>
    reset(asTyped(definition.schema().parse({})), { keepDefaultValues: true });

  const footer = (
    <>
      {rules.length > 0 && (
        <ActionButton
          grow
          kind="outlined"
          label="Defaults"
          onPress={restoreDefaults}
        />
      )}
      <ActionButton grow label={submitLabel} onPress={apply} />
    </>
  );
  return (
    <Sheet
      {...sheet}
      title={definition.name}
      footer={footer}
      unsaved={formState.isDirty}
    >
      <AppText variant="small" color="secondaryText">
        {definition.summary}
      </AppText>
      <View style={styles.grid}>
        {rules.map(([name, { label, whole }]) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={label}
            inputMode={whole ? 'numeric' : 'decimal'}
            selectTextOnFocus
            onChangeText={recheck}
            returnKeyType="done"
            onSubmitEditing={() => apply()}
            style={styles.cell}
          />
        ))}
      </View>
      {takesInk(definition) && (
        <Field label="Colour">
          <InkPicker value={ink} onChange={setInk} />
        </Field>
      )}
    </Sheet>
  );
}
