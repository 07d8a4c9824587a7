import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import noop from 'lodash/noop';
import { useEffect, useEffectEvent, useState } from 'react';
import { localDate } from '../../utils/formatDate';
import type { DateChooserProps } from '../types';
import { pickerRange } from './pickerRange';

/** Opens the dialog once. The library's component would reset it whenever a parent rendered with new props. */
export function AndroidDateChooser(props: DateChooserProps): null {
  const [range] = useState(() => pickerRange(props));
  const choose = useEffectEvent(props.onChoose);
  const dismiss = useEffectEvent(props.onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...range,
      mode: 'date',
      onValueChange: (_event, instant) => choose(localDate(instant.getTime())),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    });
    return () => {
      // It rejects when the activity has gone, and the dialog with it.
      DateTimePickerAndroid.dismiss('date').catch(noop);
    };
  }, [range]);

  return null;
}
