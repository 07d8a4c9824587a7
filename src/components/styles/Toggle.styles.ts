import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

const THUMB = 22;
const INSET = 3;
const EDGE = 2;
const TRAVEL = 18;

export const slide = {
  transitionProperty: 'transform',
  transitionDuration: 150,
} as const;

export const toggleStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    alone: {
      alignSelf: 'stretch',
      paddingLeft: space.sm,
      paddingRight: space.md,
    },
    track: {
      width: THUMB + TRAVEL + 2 * INSET,
      padding: INSET - EDGE,
      borderRadius: radius.round,
      borderWidth: EDGE,
      borderColor: colors.outline,
    },
    trackOn: {
      backgroundColor: colors.accentStrong,
      borderColor: colors.accentStrong,
    },
    thumb: {
      width: THUMB,
      height: THUMB,
      borderRadius: radius.round,
      backgroundColor: colors.outline,
      transform: [{ translateX: 0 }, { scale: 0.7 }],
    },
    thumbOn: {
      backgroundColor: colors.onAccent,
      transform: [{ translateX: TRAVEL }, { scale: 1 }],
    },
  });
