import { useEffect, useRef, useState } from 'react';
import type { DateChooserProps } from '../../../src/services/types';
import { styles } from './standIns.styles';

export function DateDialog({
  value,
  latest,
  onChoose,
  onDismiss,
}: DateChooserProps) {
  const dialog = useRef<HTMLDialogElement>(null);
  const [date, setDate] = useState(value);
  useEffect(() => dialog.current?.showModal(), []);

  return (
    <dialog
      ref={dialog}
      aria-label="Calendar"
      onCancel={onDismiss}
      style={styles.dialog}
    >
      <form action={() => onChoose(date)}>
        <label style={styles.field}>
          Pick a day
          <input
            type="date"
            required
            max={latest}
            value={date}
            onChange={event => setDate(event.target.value)}
            style={styles.input}
          />
        </label>
        <div style={styles.buttons}>
          <button type="button" onClick={onDismiss} style={styles.button}>
            Cancel
          </button>
          <button style={styles.button}>OK</button>
        </div>
      </form>
    </dialog>
  );
}
