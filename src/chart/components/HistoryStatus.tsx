import { memo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {
  AppText,
  ActionButton,
  Icon,
  useStyles,
  useTheme,
  type IconName,
} from '../../components';
import type { HistoryEdge } from '../../types';
import { chartStyles } from '../styles/Chart.styles';
import { EMPTY_SHARE } from '../view/viewport';

const FADE_FROM = 0.6;
const FADE_TO = 0.8;

const LOADING = { text: 'Loading older bars' };

const STATUS: Record<HistoryEdge, { text: string; icon?: IconName }> = {
  more: LOADING,
  loading: LOADING,
  start: { text: 'Start of history', icon: 'flag-outline' },
  offline: { text: 'Older bars need a connection', icon: 'cloud-off-outline' },
  failed: { text: 'Could not load older bars', icon: 'alert-circle-outline' },
};

interface Props {
  edge: HistoryEdge;
  gap: SharedValue<number>;
  plotWidth: number;
  onRetry(): void;
}

/** Says what lies before the oldest bar, in the room beside it. */
export const HistoryStatus = memo(
  ({ edge, gap, plotWidth, onRetry }: Props) => {
    const styles = useStyles(chartStyles);
    const { colors } = useTheme();
    const { text, icon } = STATUS[edge];
    const width = plotWidth * EMPTY_SHARE;
    const place = useAnimatedStyle(() => {
      // It fades in over the last of its room, so that it never shows cut off.
      const opacity = Math.min(
        1,
        (gap.value / width - FADE_FROM) / (FADE_TO - FADE_FROM),
      );
      return {
        display: opacity > 0 ? 'flex' : 'none',
        opacity: Math.max(0, opacity),
        transform: [{ translateX: opacity > 0 ? (gap.value - width) / 2 : 0 }],
      };
    });

    return (
      <View style={[{ width }, edge !== 'failed' && styles.untouchable]}>
        <Animated.View style={[styles.status, place]}>
          {icon ? (
            <Icon name={icon} />
          ) : (
            <ActivityIndicator color={colors.accent} aria-label={text} />
          )}
          <AppText
            variant="caption"
            color="secondaryText"
            align="center"
            style={styles.statusText}
          >
            {text}
          </AppText>
          {edge === 'failed' && (
            <ActionButton label="Retry" kind="tinted" onPress={onRetry} />
          )}
        </Animated.View>
      </View>
    );
  },
);
