import { MenuSheet, type MenuAction } from '../../components';
import { formatQuantity } from '../../utils/format';
import { penceToPounds } from '../../utils/pence';

const READINGS = [
  { unit: 'pence', icon: 'circle-multiple-outline', inPounds: penceToPounds },
  { unit: 'pounds', icon: 'currency-gbp', inPounds: (typed: number) => typed },
] as const;

export interface PenceQuestion {
  typed: number;
  /** Says what choosing this price would do. */
  describe(pounds: number): string;
  onChoose(pounds: number): void;
}

interface Props {
  question: PenceQuestion | null;
  onClose(): void;
}

const answersTo = ({
  typed,
  describe,
  onChoose,
}: PenceQuestion): MenuAction[] =>
  READINGS.map(({ unit, icon, inPounds }) => ({
    icon,
    label: `${formatQuantity(typed)} ${unit}`,
    detail: describe(inPounds(typed)),
    onPress: () => onChoose(inPounds(typed)),
  }));

export function PenceSheet({ question, onClose }: Props) {
  return (
    <MenuSheet
      open={question !== null}
      onClose={onClose}
      title="Did you mean pence?"
      subtitle="In pounds, that is a lot for this share."
      actions={question ? answersTo(question) : []}
    />
  );
}
