import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  HEADROOM,
  RISE,
  SCRIM_OPACITY,
  sheetStyles,
} from '../styles/Sheet.styles';
import { useTheme } from '../ThemeScope';
import { useStableCallback } from '../useStableCallback';
import { useStyles } from '../useStyles';
import { SheetTurns } from './SheetTurns';

/** Of the library's `CloseRequestType`, which it does not export. */
const BACK_PRESS = 1;

interface Props {
  leaving: boolean;
  /** The user asked to close it: on purpose with the back key, or perhaps by a stray swipe or tap. */
  onDismiss(deliberate: boolean): void;
  onGone(): void;
  children: ReactNode;
}

/** A sheet's panel and scrim. It rises when mounted, and slides away once `leaving`. */
export function SheetSurface({ leaving, onDismiss, onGone, children }: Props) {
  const { colors } = useTheme();
  const styles = useStyles(sheetStyles);
  const sheet = useRef<ActionSheetRef>(null);
  const { top, bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - top - bottom - HEADROOM;

  // Its owner has usually cleared what it showed by now, so it leaves with the content that it last had.
  const content = useRef(children);
  if (!leaving) {
    content.current = children;
  }

  useEffect(() => {
    // The library only makes room for a keyboard that opens after it does.
    Keyboard.dismiss();
    sheet.current?.show();
  }, []);

  useEffect(() => {
    if (leaving) {
      sheet.current?.hide();
    }
  }, [leaving]);

  // Always refuses, so that the owner's `open` alone decides.
  const requestClose = useStableCallback((cause: number) => {
    if (!leaving) {
      onDismiss(cause === BACK_PRESS);
    }
    return false;
  });

  // The library places the panel only when its size changes, which in a rotation comes before it
  // learns the screen's new height. The grip's smaller margin in landscape changes the size again.
  const [landscape, setLandscape] = useState(false);
  const screen = (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent: { layout } }) =>
        setLandscape(layout.width > layout.height)
      }
    />
  );

  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      disableElevation
      openAnimationConfig={RISE}
      onRequestClose={requestClose}
      onClose={onGone}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={SCRIM_OPACITY}
      backdropProps={{ accessible: false, tabIndex: -1 }}
      containerStyle={styles.panel}
      indicatorStyle={[styles.grip, landscape && styles.landscapeGrip]}
      ExtraOverlayComponent={screen}
      testIDs={{ sheet: 'sheet', backdrop: 'sheet-backdrop' }}
    >
      <View
        onAccessibilityEscape={() => onDismiss(true)}
        style={[styles.content, { maxHeight }, leaving && styles.leaving]}
      >
        <SheetTurns>{content.current}</SheetTurns>
      </View>
    </ActionSheet>
  );
}
