import { useState, type ReactNode } from 'react';
import { styles } from './panel.styles';

export function Group({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <section style={styles.group}>
      <h2 style={styles.groupTitle}>{title}</h2>
      {children}
    </section>
  );
}

export function Labelled({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) {
  return (
    <label style={styles.row}>
      {label}
      {children}
    </label>
  );
}

interface CheckProps {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

export function Check({ label, on, onChange }: CheckProps) {
  return (
    <Labelled label={label}>
      <input
        type="checkbox"
        checked={on}
        onChange={event => onChange(event.target.checked)}
        style={styles.check}
      />
    </Labelled>
  );
}

/** Buttons by label. Under them shows what the last action returned, or why it failed. */
export function Actions({
  actions,
}: {
  actions: Record<string, () => Promise<string> | void>;
}) {
  const [outcome, setOutcome] = useState('');

  async function run(label: string) {
    setOutcome('');
    try {
      setOutcome((await actions[label]()) ?? '');
    } catch (error) {
      setOutcome((error as Error).message);
    }
  }

  return (
    <>
      <div style={styles.actions}>
        {Object.keys(actions).map(label => (
          <button key={label} onClick={() => run(label)} style={styles.button}>
            {label}
          </button>
        ))}
      </div>
      <output style={styles.note}>{outcome}</output>
    </>
  );
}
