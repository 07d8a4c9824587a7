import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const SCRIM_OPACITY = 0.5;

/** A spring that stops dead on arrival, so that rows hold still under a quick finger. */
export const RISE = {
  mass: 1,
  stiffness: 500,
  damping: 40,
  overshootClamping: true,
};

/** Over the tallest content there is still the grip, and a strip of the screen behind. */
export const HEADROOM = 20;

/** Keeps a sheet in landscape readable, and clear of the notch. */
const WIDEST = 560;
/** A tall sheet shrinks from this to fit the screen and the keyboard. */
const TALLEST = 680;

export const sheetStyles = ({ colors, radius, shadow, space }: Theme) =>
  StyleSheet.create({
    panel: {
      maxWidth: WIDEST,
      backgroundColor: colors.surface,
      borderTopLeftRadius: radius.lg + radius.md,
      borderTopRightRadius: radius.lg + radius.md,
      boxShadow: shadow,
    },
    grip: {
      width: space.xl,
      height: space.xs,
      marginTop: space.sm,
      marginBottom: 0,
      backgroundColor: colors.outline,
    },
    landscapeGrip: { marginTop: space.xs },
    screen: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    content: { flexShrink: 1 },
    leaving: { pointerEvents: 'none' },
    tall: { height: TALLEST },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: space.md,
      padding: space.xs,
    },
    titles: { flex: 1, paddingVertical: space.xs },
    header: {
      paddingHorizontal: space.md,
      paddingBottom: space.sm,
      gap: space.sm,
    },
    body: { flexGrow: 1, paddingBottom: space.sm },
    padded: {
      paddingHorizontal: space.md,
      paddingBottom: space.md,
      gap: space.md,
    },
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      padding: space.md,
      paddingTop: space.sm,
    },
  });
