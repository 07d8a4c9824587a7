import {
  ActivityIndicator,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { AppText } from './AppText';
import { ActionButton } from './ActionButton';
import { Icon, type IconName } from './Icon';
import { feedbackStyles } from './styles/feedback.styles';
import { useTheme } from './ThemeScope';
import type { Action } from './types';
import { useStyles } from './useStyles';

interface EmptyViewProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: Action;
}

export function EmptyView({ icon, title, message, action }: EmptyViewProps) {
  const styles = useStyles(feedbackStyles);
  const { width, height } = useWindowDimensions();
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.status}
    >
      {height > width && (
        <View style={styles.badge}>
          <Icon name={icon} size="lg" color="accentStrong" />
        </View>
      )}
      <AppText variant="heading" align="center" style={styles.words}>
        {title}
      </AppText>
      {message ? (
        <AppText color="secondaryText" align="center" style={styles.words}>
          {message}
        </AppText>
      ) : null}
      {action && (
        <ActionButton
          label={action.label}
          onPress={action.onPress}
          style={styles.statusAction}
        />
      )}
    </ScrollView>
  );
}

interface FailureViewProps extends Omit<EmptyViewProps, 'icon' | 'action'> {
  icon?: IconName;
  onRetry(): void;
}

export function FailureView({
  icon = 'alert-circle-outline',
  onRetry,
  ...words
}: FailureViewProps) {
  return (
    <EmptyView
      {...words}
      icon={icon}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

export function LoadingView({ label }: { label: string }) {
  const styles = useStyles(feedbackStyles);
  const { colors } = useTheme();
  return (
    <View style={styles.status}>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        accessible
        aria-label={label}
      />
      <AppText variant="small" color="secondaryText" align="center" aria-hidden>
        {label}
      </AppText>
    </View>
  );
}
