import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { LegacyScrollView } from 'react-native-gesture-handler';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { sheetStyles } from '../styles/Sheet.styles';
import { useStyles } from '../useStyles';
import { SheetSurface } from './SheetSurface';
import { useTurn } from './SheetTurns';

/** What every kind of sheet takes. */
export interface SheetBasics {
  open: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
}

interface BodyProps {
  /** Drops the side margins, for a body of rows. */
  flush?: boolean;
  /** Mounted afresh each time that the sheet rises. */
  children: ReactNode;
}

interface Props extends SheetBasics, BodyProps {
  /** Stays above the scrolling body, as a search field should. */
  header?: ReactNode;
  /** A row of buttons that stays below the scrolling body. */
  footer?: ReactNode;
  /** Takes all the height that it may, so that a list being filtered holds still. */
  tall?: boolean;
  /** While it holds typed text, a stray swipe or tap outside does not close it. */
  unsaved?: boolean;
}

/** The sheet library's own ScrollView predates gesture-handler 3, and would not share the drag with the sheet. */
function Body({ flush, children }: BodyProps) {
  const styles = useStyles(sheetStyles);
  const handlers = useScrollHandlers<LegacyScrollView>();
  return (
    <LegacyScrollView
      {...handlers}
      tabIndex={0}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, !flush && styles.padded]}
    >
      {children}
    </LegacyScrollView>
  );
}

/** A bottom sheet. It is safe to close one and, in the same moment, open another or navigate. */
export function Sheet({
  open,
  onClose,
  title,
  subtitle,
  header,
  footer,
  tall,
  unsaved,
  ...body
}: Props) {
  const styles = useStyles(sheetStyles);
  // A link or a notification can cover its screen at any time.
  const focused = useIsFocused();
  const turn = useTurn(open && focused);
  if (!turn) {
    return null;
  }
  return (
    <SheetSurface
      key={turn.key}
      leaving={turn.leaving}
      onGone={turn.end}
      onDismiss={deliberate =>
        unsaved && !deliberate ? Keyboard.dismiss() : onClose()
      }
    >
      <View style={[styles.content, tall && styles.tall]}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <AppText variant="heading" role="heading" numberOfLines={4}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="small" color="secondaryText" numberOfLines={2}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {header && <View style={styles.header}>{header}</View>}
        <Body {...body} />
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </SheetSurface>
  );
}
