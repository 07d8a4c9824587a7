import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateChooserProps } from '../types';
import { pickedDate, pickerRange } from './pickerDates';

/** The library's component would reset its dialog whenever a parent rendered with new callbacks. */
export function AndroidDateChooser({
  value,
  latest,
  onChoose,
  onDismiss,
}: DateChooserProps): null {
  const choose = useEffectEvent(onChoose);
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...pickerRange({ value, latest }),
      mode: 'date',
      onValueChange: (_event, instant) => choose(pickedDate(instant)),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value, latest]);

  return null;
}
