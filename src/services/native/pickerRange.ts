import moment from 'moment';
import type { DateChooserProps } from '../types';

/** The system's pickers deal in instants, and show them in the phone's time zone. */
export function pickerRange({
  value,
  latest,
}: Pick<DateChooserProps, 'value' | 'latest'>): {
  value: Date;
  maximumDate: Date;
} {
  return {
    value: moment(value).toDate(),
    maximumDate: moment(latest).endOf('day').toDate(),
  };
}
