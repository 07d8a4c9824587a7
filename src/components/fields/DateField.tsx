import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { CalendarDate } from '../../contract/calendar';
import { useServices } from '../../services/ServicesContext';
import { formatDate, localDate } from '../../utils/formatDate';
import { AppText } from '../AppText';
import { Field, type FieldProps } from './Field';
import { PickerBox } from './PickerBox';

interface Props extends FieldProps {
  value: CalendarDate;
  onChange(date: CalendarDate): void;
}

/** Shows a date, and opens the system's picker to change it. */
export function DateField({ value, onChange, ...field }: Props) {
  const { DateChooser, clock } = useServices();
  const [choosing, setChoosing] = useState(false);
  return (
    <Field {...field}>
      <PickerBox
        aria-label={`${field.label}: ${formatDate(value)}`}
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(!choosing);
        }}
        icon="calendar-blank-outline"
        choosing={choosing}
        invalid={Boolean(field.error)}
      >
        <AppText>{formatDate(value)}</AppText>
      </PickerBox>
      {choosing && (
        <DateChooser
          value={value}
          latest={localDate(clock.now())}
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
