import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

/** The readout takes this many shares of any spare room to the title's one. */
const READOUT_SHARE = 2;

/** What the header's two buttons and its margins take. */
export const takenWidth = (
  { space, touchTarget }: Theme,
  hasReadout: boolean,
): number => 2 * (touchTarget + 2 * space.sm) + (hasReadout ? space.md : 0);

export const headerStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    title: { flexGrow: 1, marginHorizontal: space.sm },
    readout: { flexGrow: READOUT_SHARE, flexShrink: 1, marginRight: space.md },
    quoteBeside: { alignItems: 'flex-end' },
    quoteUnder: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    change: {
      paddingHorizontal: space.xs,
      borderRadius: radius.sm,
      backgroundColor: colors.surface,
    },
  });
