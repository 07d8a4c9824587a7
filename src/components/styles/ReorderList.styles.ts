import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';
import { ADD_BUTTON_CLEARANCE } from './ActionButton.styles';

export const makeWay = {
  transitionProperty: 'transform',
  transitionDuration: 160,
} as const;

export const reorderStyles = ({ colors, radius, space, touchTarget }: Theme) =>
  StyleSheet.create({
    frame: { flex: 1, overflow: 'hidden' },
    content: { padding: space.md, paddingBottom: ADD_BUTTON_CLEARANCE },
    header: { gap: space.sm, paddingBottom: space.sm },
    footer: { gap: space.sm },
    row: { paddingBottom: space.sm },
    vacated: { opacity: 0 },
    lifted: {
      position: 'absolute',
      left: space.md,
      right: space.md,
      borderRadius: radius.lg,
      boxShadow: `0 0 0 1px ${colors.accent}, 0 8px 20px rgba(0, 0, 0, 0.2)`,
      pointerEvents: 'none',
    },
    grip: {
      width: touchTarget,
      minHeight: touchTarget,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
