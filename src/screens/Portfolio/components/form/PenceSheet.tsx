import { MenuSheet, type MenuAction } from '../../../../components';
import { formatQuantity } from '../../../../utils/format';
import { penceToPounds } from '../../../../utils/pence';
import type { PenceDoubt } from '../../form/findPence';
import { useMoney } from '../../useMoney';

interface Props {
  doubt: PenceDoubt | null;
  onClose(): void;
  onSettle(field: PenceDoubt['field'], pounds: number): void;
}

export function PenceSheet({ doubt, onClose, onSettle }: Props) {
  const money = useMoney('GBP');

  const readings = ({ field, typed }: PenceDoubt): MenuAction[] =>
    (
      [
        ['pence', 'circle-multiple-outline', penceToPounds(typed)],
        ['pounds', 'currency-gbp', typed],
      ] as const
    ).map(([unit, icon, pounds]) => ({
      label: `${formatQuantity(typed)} ${unit}`,
      detail: `Save at ${money.entered(pounds)} a share`,
      icon,
      onPress: () => onSettle(field, pounds),
    }));

  return (
    <MenuSheet
      open={doubt !== null}
      onClose={onClose}
      title="Did you mean pence?"
      subtitle="In pounds, that is a lot for this share."
      actions={doubt ? readings(doubt) : []}
    />
  );
}
