import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Icon, useStyles, type IconName } from '../../../components';
import { signInStyles } from '../styles/SignIn.styles';

interface Props {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function StepIntro({ icon, title, children }: Props) {
  const styles = useStyles(signInStyles);
  return (
    <View style={styles.intro}>
      <View style={styles.heading}>
        <View style={styles.badge}>
          <Icon name={icon} color="accentStrong" />
        </View>
        <AppText
          variant="title"
          role="heading"
          aria-level={2}
          style={styles.headingText}
        >
          {title}
        </AppText>
      </View>
      <AppText color="secondaryText">{children}</AppText>
    </View>
  );
}
