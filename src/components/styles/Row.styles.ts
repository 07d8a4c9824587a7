import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

const ROW_HEIGHT = 52;

export const rowStyles = ({ space }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    main: { flex: 1 },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm + space.xs,
      minHeight: ROW_HEIGHT,
      paddingHorizontal: space.md,
      paddingVertical: space.sm + space.xs,
    },
    beforeAccessory: { paddingRight: space.xs },
    words: { flex: 1 },
    value: { maxWidth: '50%' },
  });
