import upperFirst from 'lodash/upperFirst';
import { Fragment, useState } from 'react';
import {
  PageCard,
  ConfirmSheet,
  Divider,
  IconButton,
  Row,
  SectionLabel,
  useToast,
} from '../../../components';
import { useCacheUsage } from '../../../hooks/useCacheUsage';
import { useKeptHistories } from '../../../hooks/useKeptHistories';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { BAR_CACHE_BYTES } from '../../../repositories/bars/CacheBudget';
import { keepOffline } from '../../../store/market/keepOffline';
import { selectKeptSymbols } from '../../../store/market/selectors';
import { counted } from '../../../utils/counted';
import { NO_VALUE } from '../../../utils/format';
import { formatBytes } from '../../../utils/formatBytes';
import { describeKept } from '../../shared/describeKept';

const CLEARS =
  'This removes downloaded price history, quotes and news. Your lists, portfolios, drawings and alerts stay.';

const size = (bytes?: number) =>
  bytes === undefined ? NO_VALUE : formatBytes(bytes);

export function StorageSection() {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { usage, clear } = useCacheUsage();
  const keptSymbols = useAppSelector(selectKeptSymbols);
  const keptStates = useKeptHistories();
  const [confirming, setConfirming] = useState(false);
  const symbols = usage ? counted(usage.symbols, 'symbol') : NO_VALUE;

  return (
    <>
      <SectionLabel>Storage</SectionLabel>
      <PageCard flush testID="storage">
        <Row
          icon="chart-line"
          title="Charts"
          detail={`${upperFirst(symbols)} · up to ${formatBytes(
            BAR_CACHE_BYTES,
          )}`}
          value={size(usage?.barBytes)}
        />
        {keptSymbols.map(symbol => (
          <Fragment key={symbol}>
            <Divider />
            <Row
              icon={
                keptStates[symbol]?.phase === 'complete'
                  ? 'cloud-check-outline'
                  : 'cloud-download-outline'
              }
              title={`${symbol} kept offline`}
              detail={describeKept(keptStates[symbol])}
              accessory={
                <IconButton
                  icon="close"
                  label={`Stop keeping ${symbol} offline`}
                  onPress={() => dispatch(keepOffline(symbol, false))}
                />
              }
            />
          </Fragment>
        ))}
        <Divider />
        <Row
          icon="newspaper-variant-outline"
          title="Quotes and news"
          value={size(usage?.quoteAndNewsBytes)}
        />
        <Divider />
        <Row
          icon="trash-can-outline"
          title="Clear cache"
          color="downText"
          onPress={() => setConfirming(true)}
        />
      </PageCard>
      <ConfirmSheet
        destructive
        open={confirming}
        onClose={() => setConfirming(false)}
        title="Clear cache?"
        message={
          keptSymbols.length > 0
            ? `${CLEARS} Charts kept offline download again.`
            : CLEARS
        }
        confirmLabel="Clear"
        onConfirm={() =>
          clear().then(
            () => toast('Cache cleared'),
            () => toast('The cache could not be cleared. Try again.'),
          )
        }
      />
    </>
  );
}
