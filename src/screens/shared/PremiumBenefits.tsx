import { View } from 'react-native';
import { AppText, Icon, useStyles } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { PREMIUM_LIMITS } from '../../store/premium/limits';
import { premiumStyles } from './styles/premium.styles';

const ROOM = [
  'Unlimited lists, symbols and portfolios',
  `Up to ${PREMIUM_LIMITS.alerts} active alerts`,
];

export function PremiumBenefits() {
  const { AdBanner } = useServices();
  const styles = useStyles(premiumStyles);
  const benefits = AdBanner ? [...ROOM, 'No ads'] : ROOM;
  return (
    <View style={styles.stack}>
      {benefits.map(benefit => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="check" size="sm" color="accentStrong" />
          <AppText style={styles.benefitText}>{benefit}</AppText>
        </View>
      ))}
    </View>
  );
}
