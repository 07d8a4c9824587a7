import { PlatformColor, StyleSheet } from 'react-native';
import { themes } from '../../../theme';

const { colors, disabledOpacity, radius, space } = themes.light;

/** Keeps the buttons clear of the notch in landscape. */
const WIDEST = 480;

// The picker follows the system's appearance, so its sheet does too.
export const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.scrim,
    opacity: disabledOpacity,
  },
  sheet: {
    width: '100%',
    maxWidth: WIDEST,
    alignSelf: 'center',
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
