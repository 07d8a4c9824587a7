import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

const BADGE = 72;
const MESSAGE_WIDTH = 300;
const ACTION_WIDTH = 160;

export const feedbackStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: space.md,
      paddingRight: space.sm,
    },
    warning: { backgroundColor: colors.noticeTint },
    info: { backgroundColor: colors.accentTint },
    quiet: { borderWidth: 1, borderColor: colors.border },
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
    words: { width: '100%', maxWidth: MESSAGE_WIDTH },
    statusAction: { marginTop: space.md, minWidth: ACTION_WIDTH },
  });
