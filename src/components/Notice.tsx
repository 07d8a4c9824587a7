import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { feedbackStyles } from './styles/feedback.styles';
import { Touchable } from './Touchable';
import type { Action } from './types';
import { useStyles } from './useStyles';

interface Props {
  message: string;
  icon?: IconName;
  tone?: 'warning' | 'info';
  action?: Action;
  /** Rounds it, for use among cards or fields. */
  inset?: boolean;
  testID?: string;
}

/** A strip that says something about the content below it. */
export function Notice({
  message,
  icon = 'information-outline',
  tone = 'warning',
  action,
  inset,
  testID,
}: Props) {
  const styles = useStyles(feedbackStyles);
  const color = tone === 'warning' ? 'noticeText' : 'accentStrong';
  return (
    <View
      role="status"
      aria-live="polite"
      testID={testID}
      style={[styles.notice, styles[tone], inset && styles.inset]}
    >
      <Icon name={icon} size="sm" color={color} />
      <AppText variant="small" color={color} style={styles.noticeText}>
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          contentStyle={styles.noticeAction}
        >
          <AppText variant="small" weight="bold" color={color}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
