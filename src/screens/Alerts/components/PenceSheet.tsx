import { MenuSheet } from '../../../components';
import type { AlertRule } from '../../../store/alerts/rules';
import { describeRule } from '../../../store/alerts/wording';
import { penceToPounds } from '../../../utils/pence';

interface Props {
  /** The rule as it was typed, while the question is open. */
  rule: AlertRule | null;
  onChoose(meant: AlertRule): void;
  onClose(): void;
}

export function PenceSheet({ rule, onChoose, onClose }: Props) {
  const reading = (meant: AlertRule) => ({
    detail: describeRule(meant, 'GBP', 'symbol'),
    onPress: () => onChoose(meant),
  });
  return (
    <MenuSheet
      open={rule !== null}
      onClose={onClose}
      title="Did you mean pence?"
      subtitle="Prices here are in pounds, and this one is far above the last."
      actions={
        rule
          ? [
              {
                icon: 'circle-multiple-outline',
                label: 'Yes, pence',
                ...reading({ ...rule, value: penceToPounds(rule.value) }),
              },
              { icon: 'currency-gbp', label: 'No, pounds', ...reading(rule) },
            ]
          : []
      }
    />
  );
}
