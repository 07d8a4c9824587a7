import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

/** For text in a bar of fixed height. */
export const BAR_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

/** Room for all eight toolbar buttons. A narrower screen moves Save up a row. */
export const FULL_TOOLBAR_WIDTH = 360;

export const dockStyles = ({ colors, radius, space, touchTarget }: Theme) => {
  const row = { flexDirection: 'row', alignItems: 'center' } as const;
  const rule = {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  };
  return StyleSheet.create({
    sideBySide: { ...row, ...rule },
    strip: { ...row, height: touchTarget, paddingHorizontal: space.xs },
    stripBeside: { flex: 1 },
    buttons: {
      ...row,
      justifyContent: 'space-between',
      paddingHorizontal: space.xs,
    },
    buttonsBelow: { ...rule, height: touchTarget + space.sm },
    buttonsBeside: { width: FULL_TOOLBAR_WIDTH, height: touchTarget },
    group: row,
    rounded: { borderRadius: radius.md },
    track: {
      position: 'absolute',
      inset: space.xs,
      borderRadius: radius.md,
      backgroundColor: colors.accentTint,
    },
    period: { margin: space.xs, borderRadius: radius.md, alignItems: 'center' },
    chosenPeriod: { backgroundColor: colors.accentStrong },
    badge: {
      position: 'absolute',
      top: space.xs / 2,
      right: 0,
      minWidth: space.md,
      paddingHorizontal: space.xs,
      borderRadius: radius.round,
      backgroundColor: colors.accentStrong,
      pointerEvents: 'none',
    },
    hint: {
      ...row,
      flex: 1,
      alignSelf: 'stretch',
      gap: space.sm,
      margin: space.xs,
      paddingHorizontal: space.sm,
      borderRadius: radius.md,
      backgroundColor: colors.accentTint,
    },
    hintText: { flex: 1 },
    done: { paddingHorizontal: space.md },
    inks: { flexGrow: 1, justifyContent: 'center' },
    // Leaves half a swatch at the edge, which says that the row scrolls.
    narrowInks: { paddingLeft: space.lg },
  });
};
