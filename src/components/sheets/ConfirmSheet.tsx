import { AppText } from '../AppText';
import { ActionButton } from '../ActionButton';
import { Sheet, type SheetBasics } from './Sheet';

interface Props extends SheetBasics {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): void;
}

/** Asks a yes-or-no question. Yes calls `onClose`, then `onConfirm`. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  ...sheet
}: Props) {
  const footer = (
    <>
      <ActionButton
        grow
        kind="outlined"
        label={cancelLabel}
        onPress={sheet.onClose}
      />
      <ActionButton
        grow
        kind={destructive ? 'danger' : 'filled'}
        label={confirmLabel}
        onPress={() => {
          sheet.onClose();
          onConfirm();
        }}
      />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <AppText color="secondaryText">{message}</AppText>
    </Sheet>
  );
}
