import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

/** Bars from the cache arrive sooner than this, so no spinner flashes before them. */
export const afterAMoment = {
  animationName: { from: { opacity: 0 } },
  animationDelay: 250,
  animationDuration: 150,
  animationFillMode: 'backwards',
} as const;

export const deskStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    body: { flex: 1 },
    status: {
      position: 'absolute',
      inset: 0,
      backgroundColor: colors.surface,
    },
    // In a row of its own, it would move the prices under a finger as it came and went.
    toast: {
      position: 'absolute',
      top: space.xs / 2,
      left: space.xs,
      right: space.xs,
      borderRadius: radius.md,
      overflow: 'hidden',
    },
    // Its colour runs on under a notch.
    notice: { backgroundColor: colors.noticeTint },
    readoutRow: {
      paddingHorizontal: space.sm,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.surface,
    },
    ruled: { borderColor: colors.border },
  });
