import { memo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {
  AppText,
  Icon,
  Touchable,
  useStyles,
  useTheme,
  type IconName,
} from '../../components';
import type { HistoryEdge } from '../../types';
import { chartStyles } from '../styles/Chart.styles';
import { EMPTY_SHARE } from '../view/viewport';

const FADE_FROM = 0.6;
const FADE_TO = 0.8;
/** A shorter pane has room for the words alone. */
const ICON_FROM_HEIGHT = 190;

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
  paneHeight: number;
  onRetry(): void;
}

/** Says what lies before the oldest bar, in the room beside it. */
export const HistoryStatus = memo(
  ({ edge, gap, plotWidth, paneHeight, onRetry }: Props) => {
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

    const failed = edge === 'failed';
    const words = (
      <>
        {paneHeight >= ICON_FROM_HEIGHT && (
          <View style={styles.statusIcon}>
            {icon ? (
              <Icon name={icon} />
            ) : (
              <ActivityIndicator color={colors.accent} aria-label={text} />
            )}
          </View>
        )}
        <AppText variant="caption" color="secondaryText" align="center">
          {text}
        </AppText>
      </>
    );
    return (
      <View style={[{ width }, !failed && styles.untouchable]}>
        <Animated.View style={[styles.status, place]}>
          {failed ? (
            <Touchable
              aria-label="Retry"
              onPress={onRetry}
              style={styles.statusPlate}
              contentStyle={styles.statusContent}
            >
              {words}
              <AppText variant="small" weight="bold" color="accentStrong">
                Retry
              </AppText>
            </Touchable>
          ) : (
            <View style={[styles.statusPlate, styles.statusContent]}>
              {words}
            </View>
          )}
        </Animated.View>
      </View>
    );
  },
);
