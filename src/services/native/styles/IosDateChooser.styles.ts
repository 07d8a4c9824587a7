import { PlatformColor, StyleSheet } from 'react-native';
import { themes } from '../../../theme';

const { colors, disabledOpacity, radius, space } = themes.light;

// The picker follows the system's appearance, so its sheet does too.
export const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.scrim,
    opacity: disabledOpacity,
  },
  sheet: {
    marginTop: 'auto',
    alignItems: 'center',
    paddingBottom: space.xl,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: PlatformColor('systemBackground'),
  },
  buttons: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.sm,
  },
});
