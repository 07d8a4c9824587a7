import { View } from 'react-native';
import {
  ActionButton,
  ProgressTrack,
  Row,
  SwitchRow,
  useStyles,
} from '../../../components';
import { useKeptHistories } from '../../../hooks/useKeptHistories';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { keepOffline } from '../../../store/market/keepOffline';
import { selectKeptSymbols } from '../../../store/market/selectors';
import { describeKept } from '../../shared/describeKept';
import { keepOfflineStyles } from '../styles/KeepOfflineRow.styles';

const TITLE = 'Keep offline';

/** A switch, which gives way to a progress bar and Cancel while the history downloads. */
export function KeepOfflineRow({ symbol }: { symbol: string }) {
  const styles = useStyles(keepOfflineStyles);
  const dispatch = useAppDispatch();
  const isKept = useAppSelector(selectKeptSymbols).includes(symbol);
  const state = useKeptHistories()[symbol];
  const setKept = (keep: boolean) => dispatch(keepOffline(symbol, keep));

  if (!isKept || state?.phase === 'complete') {
    return (
      <SwitchRow
        icon={isKept ? 'cloud-check-outline' : 'cloud-download-outline'}
        title={TITLE}
        detail={isKept ? describeKept(state) : 'Download the whole history'}
        value={isKept}
        onChange={setKept}
      />
    );
  }
  return (
    <View>
      <Row
        icon="cloud-download-outline"
        title={TITLE}
        detail={describeKept(state)}
        accessory={
          <ActionButton
            kind="text"
            label="Cancel"
            accessibilityLabel="Cancel download"
            onPress={() => setKept(false)}
            style={styles.cancel}
          />
        }
      />
      <View style={styles.progress}>
        <ProgressTrack
          label={`${symbol} history downloaded`}
          progress={state?.fraction ?? 0}
        />
      </View>
    </View>
  );
}
