import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';
import { ADD_BUTTON_CLEARANCE } from './ActionButton.styles';

const BADGE = 72;
const MESSAGE_WIDTH = 300;
const ACTION_WIDTH = 160;
const LANDSCAPE_TOAST_WIDTH = 360;
/** The most that lies under an add button, which a toast must not cover. */
const TABS_AND_BANNER = 100;

export const feedbackStyles = ({
  colors,
  font,
  radius,
  space,
  touchTarget,
}: Theme) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: space.md,
      paddingRight: space.sm,
    },
    warning: { backgroundColor: colors.noticeTint },
    info: { backgroundColor: colors.accentTint },
    quiet: { boxShadow: `inset 0 0 0 1px ${colors.border}` },
    tag: {
      flexShrink: 1,
      paddingHorizontal: space.xs + space.xs / 2,
      borderRadius: radius.sm,
    },
    inset: { borderRadius: radius.md },
    noticeText: { flex: 1, padding: space.sm },
    noticeAction: { paddingHorizontal: space.sm },
    track: {
      height: space.xs,
      borderRadius: radius.round,
      backgroundColor: colors.accentTint,
      overflow: 'hidden',
    },
    done: { flex: 1, backgroundColor: colors.accent },
    status: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      padding: space.lg,
    },
    badge: {
      width: BADGE,
      height: BADGE,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: space.sm,
      borderRadius: radius.round,
      backgroundColor: colors.accentTint,
    },
    message: { maxWidth: MESSAGE_WIDTH },
    statusAction: { marginTop: space.md, minWidth: ACTION_WIDTH },
    toastPlace: { bottom: TABS_AND_BANNER + ADD_BUTTON_CLEARANCE },
    toast: { marginHorizontal: space.md, borderRadius: radius.md },
    // In landscape only the chart's toolbar lies under it.
    toastPlaceLandscape: { bottom: touchTarget },
    toastLandscape: { alignSelf: 'center', width: LANDSCAPE_TOAST_WIDTH },
    toastAction: { minHeight: touchTarget, paddingHorizontal: space.sm },
    toastActionLabel: {
      fontFamily: font.bold,
      textDecorationLine: 'underline',
    },
  });
