import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { localDate } from '../../utils/formatDate';
import type { DateChooserProps } from '../types';
import { pickerRange } from './pickerRange';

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
      onValueChange: (_event, instant) => choose(localDate(instant.getTime())),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value, latest]);

  return null;
}
