import { View } from 'react-native';
import { AppText, useStyles } from '../../../components';
import { portfolioStyles } from '../styles/Portfolio.styles';

interface Props {
  warning?: boolean;
  children: string;
}

export function Tag({ warning, children }: Props) {
  const styles = useStyles(portfolioStyles);
  return (
    <View style={[styles.tag, warning && styles.warningTag]}>
      <AppText
        variant="caption"
        weight="medium"
        color={warning ? 'noticeText' : 'accentStrong'}
      >
        {children}
      </AppText>
    </View>
  );
}
