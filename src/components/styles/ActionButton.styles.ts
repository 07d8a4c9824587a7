import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

const ADD_BUTTON_SIZE = 56;

/** The room that a list leaves at its end, so that its last row scrolls clear of the add button. */
export const ADD_BUTTON_CLEARANCE = ADD_BUTTON_SIZE + 32;

/** The height of buttons and fields. */
export const CONTROL_HEIGHT = 48;

export const buttonStyles = (theme: Theme) => {
  const { colors, radius, space, touchTarget } = theme;
  return StyleSheet.create({
    target: { minWidth: touchTarget, minHeight: touchTarget },
    targetContent: { flexGrow: 1, justifyContent: 'center' },
    disabled: { opacity: theme.disabledOpacity },
    selected: { backgroundColor: colors.accentTint },
    round: { borderRadius: radius.round },
    centred: { alignItems: 'center' },
    grow: { flex: 1 },
    button: { minHeight: CONTROL_HEIGHT, borderRadius: radius.md },
    filled: { backgroundColor: colors.accentStrong },
    tinted: { backgroundColor: colors.accentTint },
    outlined: { borderWidth: 1, borderColor: colors.outline },
    text: {},
    danger: { backgroundColor: colors.downText },
    buttonContent: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingHorizontal: space.sm + space.xs,
    },
    buttonLabel: { flexShrink: 1 },
    add: {
      position: 'absolute',
      right: space.md,
      bottom: space.md,
      width: ADD_BUTTON_SIZE,
      height: ADD_BUTTON_SIZE,
      backgroundColor: colors.accentStrong,
      boxShadow: '0 4px 12px rgba(0, 0, 0, 0.24)',
    },
  });
};
