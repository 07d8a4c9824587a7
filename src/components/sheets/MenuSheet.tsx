import type { IconName } from '../Icon';
import { Row } from '../Row';
import type { Action } from '../types';
import { Sheet, type SheetBasics } from './Sheet';

export interface MenuAction extends Action {
  icon: IconName;
  detail?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface MenuProps {
  actions: readonly MenuAction[];
  onClose(): void;
}

export function MenuRows({ actions, onClose }: MenuProps) {
  return actions.map(({ label, destructive, onPress, ...row }, index) => (
    <Row
      {...row}
      key={index}
      title={label}
      color={destructive ? 'downText' : undefined}
      onPress={() => {
        onClose();
        onPress();
      }}
    />
  ));
}

/** A list of things to do. A tap calls `onClose`, then the action. */
export function MenuSheet({ actions, ...sheet }: SheetBasics & MenuProps) {
  return (
    <Sheet {...sheet} flush>
      <MenuRows actions={actions} onClose={sheet.onClose} />
    </Sheet>
  );
}
