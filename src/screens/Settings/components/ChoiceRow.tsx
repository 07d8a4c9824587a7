import { useState } from 'react';
import {
  ChoiceSheet,
  Row,
  type Choice,
  type IconName,
} from '../../../components';

interface Props<T> {
  icon: IconName;
  title: string;
  /** Shown in the sheet, under its title. */
  note?: string;
  choices: readonly Choice<T>[];
  value: T;
  onChoose(value: T): void;
}

/** A setting's row, which shows its value and opens a sheet of the others. */
export function ChoiceRow<T extends string | null>({
  icon,
  note,
  ...choice
}: Props<T>) {
  const [open, setOpen] = useState(false);
  const chosen = choice.choices.find(({ value }) => value === choice.value);
  return (
    <>
      <Row
        icon={icon}
        title={choice.title}
        detail={chosen?.label}
        chevron
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        {...choice}
        subtitle={note}
        open={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
