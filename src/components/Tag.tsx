import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { feedbackStyles } from './styles/feedback.styles';
import { useStyles } from './useStyles';

const TEXT_COLORS = {
  info: 'accentStrong',
  warning: 'noticeText',
  quiet: 'secondaryText',
} as const;

interface Props {
  tone?: keyof typeof TEXT_COLORS;
  children: ReactNode;
}

/** A word or two beside a title: a state, a side or a symbol. */
export function Tag({ tone = 'info', children }: Props) {
  const styles = useStyles(feedbackStyles);
  return (
    <View style={[styles.tag, styles[tone]]}>
      <AppText variant="caption" weight="medium" color={TEXT_COLORS[tone]}>
        {children}
      </AppText>
    </View>
  );
}
