import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { CalendarDate } from '../../contract/calendar';
import { useServices } from '../../services/ServicesContext';
import { formatDate, localDate } from '../../utils/formatDate';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { fieldStyles } from '../styles/Field.styles';
import { Touchable } from '../Touchable';
import { useStyles } from '../useStyles';
import { Field, type FieldProps } from './Field';

interface Props extends FieldProps {
  value: CalendarDate;
  onChange(date: CalendarDate): void;
  /** The last date on offer. It defaults to the phone's today. */
  latest?: CalendarDate;
}

/** Shows a date, and opens the system's picker to change it. */
export function DateField({ value, onChange, latest, ...field }: Props) {
  const { DateChooser, clock } = useServices();
  const styles = useStyles(fieldStyles);
  const [choosing, setChoosing] = useState(false);
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${formatDate(value)}`}
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(!choosing);
        }}
        style={[
          styles.box,
          choosing && styles.focused,
          Boolean(field.error) && styles.invalid,
        ]}
        contentStyle={[styles.line, styles.picked]}
      >
        <AppText>{formatDate(value)}</AppText>
        <Icon name="calendar-blank-outline" />
      </Touchable>
      {choosing && (
        <DateChooser
          value={value}
          latest={latest ?? localDate(clock.now())}
          onChoose={date => {
            setChoosing(false);
            onChange(date);
          }}
          onDismiss={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}
