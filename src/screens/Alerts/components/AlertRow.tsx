import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import {
  AppText,
  PageCard,
  Tag,
  Toggle,
  Touchable,
  useStyles,
} from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTimeText } from '../../../hooks/useTimeText';
import { disarmAlert } from '../../../store/alerts/edits';
import { describeRule } from '../../../store/alerts/wording';
import { selectQuote } from '../../../store/market/selectors';
import { selectSettings } from '../../../store/settings';
import type { PriceAlert } from '../../../types';
import { describeState } from '../helpers';
import { alertRowStyles } from '../styles/AlertRow.styles';
import type { Arming } from '../useArming';
import { LastPrice } from './LastPrice';

const TONES = {
  active: 'info',
  triggered: 'warning',
  disabled: 'quiet',
} as const;

interface Props extends Pick<Arming, 'arm'> {
  alert: PriceAlert;
}

export const AlertRow = memo(({ alert, arm }: Props) => {
  const navigation = useNavigation();
  const styles = useStyles(alertRowStyles);
  const dispatch = useAppDispatch();
  const { id, symbol } = alert;
  const quote = useAppSelector(state => selectQuote(state, symbol));
  const { currencyDisplay } = useAppSelector(selectSettings);
  const stateText = useTimeText(now => describeState(alert, now));
  const rule = describeRule(alert, quote?.currency, currencyDisplay);

  return (
    <PageCard flush testID="alert-row" style={styles.row}>
      <Touchable
        accessibilityHint="Edits the alert"
        onPress={() => navigation.navigate('AlertEntry', { alertId: id })}
        style={styles.main}
        contentStyle={styles.content}
      >
        <View style={styles.heading}>
          <AppText weight="bold" style={styles.symbol}>
            {symbol}
          </AppText>
          <Tag tone={TONES[alert.state]}>{stateText}</Tag>
        </View>
        <AppText>{rule}</AppText>
        <LastPrice quote={quote} />
      </Touchable>
      <Toggle
        label={`${symbol}: ${rule}`}
        value={alert.state === 'active'}
        onChange={on => (on ? arm(id, alert) : dispatch(disarmAlert(id)))}
      />
    </PageCard>
  );
});
