import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const SWATCH = 28;
/** Two fields to a line on the narrowest phone, and three in landscape. */
const NARROWEST_FIELD = 136;

export const chartSheetStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    inset: { paddingHorizontal: space.md, paddingVertical: space.xs },
    note: { paddingHorizontal: space.md, paddingVertical: space.sm },
    withButton: { paddingRight: space.xs },
    fields: { gap: space.md, padding: space.md, paddingTop: space.xs },
    ranges: { flexDirection: 'row', gap: space.sm },
    range: {
      flex: 1,
      borderRadius: radius.md,
      backgroundColor: colors.accentTint,
    },
    progress: { flex: 1, gap: space.sm, paddingRight: space.sm },
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
    cell: { flexGrow: 1, flexBasis: NARROWEST_FIELD },
    inks: { flexDirection: 'row', flexWrap: 'wrap' },
    inkLine: {
      flexDirection: 'row',
      flexGrow: 1,
      justifyContent: 'space-around',
    },
    round: { borderRadius: radius.round },
    centred: { alignItems: 'center' },
    swatch: {
      width: SWATCH,
      height: SWATCH,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
    },
    dot: { width: space.md, height: space.md, borderRadius: radius.round },
  });
