import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Row';
import { MenuRows, type MenuAction } from './MenuSheet';
import { Sheet, type SheetBasics } from './Sheet';

export interface Choice<T> {
  value: T;
  label: string;
  detail?: string;
  icon?: IconName;
  disabled?: boolean;
}

interface Props<T> extends SheetBasics {
  choices: readonly Choice<T>[];
  value: T;
  onChoose(value: T): void;
  /** Listed under the choices, such as New, Rename and Delete. */
  actions?: readonly MenuAction[];
  /** Shown last, without side margins. */
  children?: ReactNode;
}

/** Picks one of several. A tap calls `onClose`, then `onChoose`. */
export function ChoiceSheet<T extends string | number | null>({
  choices,
  value,
  onChoose,
  actions,
  children,
  ...sheet
}: Props<T>) {
  return (
    <Sheet {...sheet} flush>
      <View role="radiogroup" aria-label={sheet.title}>
        {choices.map(choice => {
          const chosen = choice.value === value;
          return (
            <Row
              key={String(choice.value)}
              role="radio"
              aria-checked={chosen}
              title={choice.label}
              detail={choice.detail}
              icon={choice.icon}
              disabled={choice.disabled}
              color={chosen ? 'accentStrong' : undefined}
              trailing={chosen && <Icon name="check" color="accentStrong" />}
              onPress={() => {
                sheet.onClose();
                onChoose(choice.value);
              }}
            />
          );
        })}
      </View>
      {actions && (
        <>
          <Divider />
          <MenuRows actions={actions} onClose={sheet.onClose} />
        </>
      )}
      {children}
    </Sheet>
  );
}
