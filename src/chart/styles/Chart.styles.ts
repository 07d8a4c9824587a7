import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

const READOUT_HEIGHT = 40;
const BUTTON_FACE = 34;
const BUTTONS = 3;
const STATUS_TEXT_WIDTH = 88;

export const chartStyles = ({
  colors,
  radius,
  shadow,
  space,
  touchTarget,
}: Theme) =>
  StyleSheet.create({
    plot: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
    readout: { height: READOUT_HEIGHT, alignSelf: 'stretch' },
    overview: { flex: 1, height: touchTarget },
    touchArea: { position: 'absolute' },
    overlay: {
      position: 'absolute',
      justifyContent: 'center',
      pointerEvents: 'box-none',
    },
    status: { alignItems: 'center', gap: space.xs },
    statusText: { maxWidth: STATUS_TEXT_WIDTH },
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
    buttonTarget: {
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
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadow,
    },
  });
