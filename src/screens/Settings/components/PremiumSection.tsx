import { View } from 'react-native';
import {
  AppText,
  PageCard,
  Divider,
  Row,
  SectionLabel,
  SwitchRow,
  useStyles,
} from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { deviceChanged } from '../../../store/deviceSlice';
import { FREE_LIMITS } from '../../../store/premium/limits';
import { selectIsPremium } from '../../../store/premium/selectors';
import { useAdBanner } from '../../shared/AdSlot';
import { PremiumBenefits } from '../../shared/PremiumBenefits';
import { PurchaseButtons } from '../../shared/PurchaseButtons';
import { premiumSectionStyles } from '../styles/PremiumSection.styles';

const { lists, symbols, portfolios, alerts } = FREE_LIMITS;

const PLANS = {
  free: {
    icon: 'star-outline',
    title: 'Free plan',
    detail: `${lists} lists of ${symbols} symbols, ${portfolios} portfolio, ${alerts} active alerts`,
  },
  premium: {
    icon: 'star',
    title: 'Premium plan',
    detail: 'Manage your subscription in the app store',
    color: 'accentStrong',
  },
} as const;

export function PremiumSection() {
  const styles = useStyles(premiumSectionStyles);
  const dispatch = useAppDispatch();
  const premium = useAppSelector(selectIsPremium);
  const consent = useAppSelector(state => state.device.adsConsent);
  const seesAds = useAdBanner() !== null;

  return (
    <>
      <SectionLabel>Premium</SectionLabel>
      <PageCard flush testID="premium">
        <Row {...PLANS[premium ? 'premium' : 'free']} />
        <Divider />
        <View style={styles.offer}>
          {!premium && <AppText weight="medium">Premium gives you</AppText>}
          <PremiumBenefits />
        </View>
        {!premium && (
          <View style={styles.buttons}>
            <PurchaseButtons />
          </View>
        )}
        {seesAds && (
          <>
            <Divider />
            <SwitchRow
              icon="bullhorn-outline"
              title="Personalised ads"
              detail="Let ads be chosen for your interests"
              value={consent}
              onChange={adsConsent => dispatch(deviceChanged({ adsConsent }))}
            />
          </>
        )}
      </PageCard>
    </>
  );
}
