import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';
import { CONTROL_HEIGHT } from './ActionButton.styles';

export const fieldStyles = ({
  colors,
  font,
  fontSize,
  radius,
  space,
}: Theme) => {
  const inset = space.sm + space.xs;
  const ring = (color: string) => ({
    borderColor: color,
    boxShadow: `0 0 0 1px ${color}`,
  });
  return StyleSheet.create({
    field: { gap: space.xs },
    box: {
      minHeight: CONTROL_HEIGHT,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.md,
      backgroundColor: colors.surface,
    },
    line: { flexDirection: 'row', alignItems: 'center' },
    locked: { borderColor: colors.border, backgroundColor: colors.page },
    focused: ring(colors.accentStrong),
    invalid: ring(colors.downText),
    input: {
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      paddingHorizontal: inset,
      paddingVertical: space.sm,
      color: colors.text,
      fontFamily: font.regular,
      fontSize: fontSize.md,
      // The box around it shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      minHeight: 2 * CONTROL_HEIGHT,
      paddingVertical: inset,
      textAlignVertical: 'top',
    },
    suffix: { paddingRight: inset },
    picker: {
      gap: space.sm,
      paddingHorizontal: inset,
      paddingVertical: space.sm,
    },
    picked: { flex: 1 },
  });
};
