import { View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { useServices } from '../../services/ServicesContext';
import type { Services } from '../../services/types';
import { selectIsPremium } from '../../store/premium/selectors';

/** The banner that this user is shown, if any. */
export function useAdBanner(): Services['AdBanner'] {
  const { AdBanner } = useServices();
  return useAppSelector(selectIsPremium) ? null : AdBanner;
}

/** Takes no room for a premium user, or in a build without ads. */
export function AdSlot() {
  const AdBanner = useAdBanner();
  const consent = useAppSelector(state => state.device.adsConsent);
  return (
    AdBanner && (
      <View testID="ad-slot">
        <AdBanner consent={consent} />
      </View>
    )
  );
}
