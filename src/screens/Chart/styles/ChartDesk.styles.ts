import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

/** In landscape the readout takes this many shares of the header to the title's one. */
const READOUT_SHARE = 3;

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
    // It also covers the rule under the empty readout.
    status: {
      position: 'absolute',
      inset: 0,
      marginTop: -StyleSheet.hairlineWidth,
      backgroundColor: colors.surface,
    },
    readout: { flex: READOUT_SHARE, marginRight: space.md },
    readoutRow: {
      paddingHorizontal: space.sm,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    quote: { alignItems: 'flex-end', paddingLeft: space.xs },
    change: {
      paddingHorizontal: space.xs,
      borderRadius: radius.sm,
      backgroundColor: colors.surface,
    },
  });
