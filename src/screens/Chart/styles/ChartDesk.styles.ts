import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

/** In landscape the readout takes this many shares of the header to the title's one. */
const READOUT_SHARE = 3;

export const deskStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    body: { flex: 1 },
    status: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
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
