import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

const READOUT_HEIGHT = 40;
const BUTTON_FACE = 34;
const BUTTONS = 3;
/** From the price pane's foot to just above the buttons' faces. */
export const BUTTON_ROOM = BUTTON_FACE + 7;

export const chartStyles = ({
  colors,
  dark,
  disabledOpacity,
  radius,
  shadow,
  space,
  touchTarget,
}: Theme) =>
  StyleSheet.create({
    plot: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
    withRail: { flex: 1, flexDirection: 'row' },
    rail: {
      width: touchTarget + space.sm,
      alignItems: 'center',
      borderLeftWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    readout: { height: READOUT_HEIGHT, alignSelf: 'stretch' },
    overview: { flex: 1, height: touchTarget },
    touchArea: { position: 'absolute' },
    overlay: {
      position: 'absolute',
      justifyContent: 'center',
      pointerEvents: 'box-none',
    },
    // The margin is for the legend's first row.
    status: { alignItems: 'center', marginTop: space.md },
    statusPlate: {
      maxWidth: '100%',
      borderRadius: radius.md,
      backgroundColor: colors.surface,
    },
    statusContent: { alignItems: 'center', padding: space.xs },
    statusIcon: { marginBottom: space.xs },
    untouchable: { pointerEvents: 'none' },
    buttons: {
      position: 'absolute',
      bottom: 0,
      left: '50%',
      marginLeft: -touchTarget,
      width: BUTTONS * touchTarget,
      flexDirection: 'row',
      pointerEvents: 'box-none',
    },
    buttonColumn: {
      flex: 1,
      flexDirection: 'column-reverse',
      paddingBottom: space.xs,
    },
    // Only a disabled button's icon fades, or the bars would show through it.
    faded: { opacity: disabledOpacity },
    buttonTarget: {
      opacity: 1,
      width: touchTarget,
      height: touchTarget,
      borderRadius: radius.round,
    },
    buttonContent: { alignItems: 'center', justifyContent: 'center' },
    buttonFace: {
      width: BUTTON_FACE,
      height: BUTTON_FACE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      borderWidth: 1,
      borderColor: dark ? colors.outline : colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadow,
    },
  });
