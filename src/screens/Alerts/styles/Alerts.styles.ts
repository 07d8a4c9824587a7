import { StyleSheet } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from '../../../components';
import type { Theme } from '../../../theme';

export const alertsStyles = ({ space }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    list: {
      paddingHorizontal: space.md,
      paddingTop: space.sm,
      paddingBottom: ADD_BUTTON_CLEARANCE,
      gap: space.sm,
    },
  });
