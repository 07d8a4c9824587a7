import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  ActionButton,
  PageCard,
  Divider,
  SectionLabel,
  useStyles,
} from '../../../components';
import { realizedIncome, type Held, type Holding } from '../../../ledger';
import type { RowGroup } from '../../../store/portfolio';
import { lot, SIDE_LABELS } from '../helpers';
import { portfolioStyles } from '../styles/Portfolio.styles';
import { useMoney } from '../useMoney';
import { FigureRow } from './FigureRow';

const CLOSED_AT_A_TIME = 20;

interface Opens {
  onOpen(symbol: string): void;
}

const reviewWarning = ({ problems }: Holding) =>
  problems.length > 0 ? 'Needs review' : undefined;

export function OpenRows({
  group: { symbol, holding, books },
  handle,
  onOpen,
}: Opens & { group: RowGroup; handle: ReactNode }) {
  const styles = useStyles(portfolioStyles);
  const money = useMoney(holding.currency, symbol);
  return (
    <PageCard flush style={styles.row}>
      <View style={styles.fill}>
        {books.map((book, index) => (
          <Fragment key={book.side}>
            {index > 0 && <Divider />}
            <FigureRow
              testID="position-row"
              title={symbol}
              tag={SIDE_LABELS[book.side]}
              warning={reviewWarning(holding)}
              amount={money.amount(book.value)}
              details={[lot(book.quantity, money.price(book.averagePrice))]}
              change={money.profit(book.unrealized, book.unrealizedPct)}
              beforeControl={Boolean(handle)}
              onPress={() => onOpen(symbol)}
            />
          </Fragment>
        ))}
      </View>
      {handle}
    </PageCard>
  );
}

function ClosedRow({ symbol, holding, onOpen }: Held & Opens) {
  const money = useMoney(holding.currency);
  return (
    <PageCard flush>
      <FigureRow
        testID="closed-row"
        title={symbol}
        warning={reviewWarning(holding)}
        details={['Realized income']}
        change={money.signed(realizedIncome(holding))}
        onPress={() => onOpen(symbol)}
      />
    </PageCard>
  );
}

export function ClosedRows({ closed, onOpen }: Opens & { closed: Held[] }) {
  const [shown, setShown] = useState(CLOSED_AT_A_TIME);
  return (
    <>
      <SectionLabel>Closed</SectionLabel>
      {closed.slice(0, shown).map(({ symbol, holding }) => (
        <ClosedRow
          key={symbol}
          symbol={symbol}
          holding={holding}
          onOpen={onOpen}
        />
      ))}
      {closed.length > shown && (
        <ActionButton
          kind="text"
          label="Show more"
          onPress={() => setShown(shown + CLOSED_AT_A_TIME)}
        />
      )}
    </>
  );
}
