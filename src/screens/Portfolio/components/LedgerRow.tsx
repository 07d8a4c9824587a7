import { memo } from 'react';
import { View } from 'react-native';
import { PageCard, IconButton, useStyles } from '../../../components';
import { cashFlow, type Problem } from '../../../ledger';
import type { Transaction } from '../../../types';
import { formatDate } from '../../../utils/formatDate';
import { explain, nameEntry } from '../explain';
import { counted } from '../../../utils/counted';
import { lot, type Money } from '../helpers';
import { portfolioStyles } from '../styles/Portfolio.styles';
import { useMoney } from '../useMoney';
import { FigureRow } from './FigureRow';

function describe(transaction: Transaction, money: Money) {
  const { type, quantity, price, fee, amount, ratioTo, ratioFrom } =
    transaction;
  if (type === 'Split') {
    return {
      amount: `${ratioTo}:${ratioFrom}`,
      terms: [`${counted(ratioTo ?? 0, 'new share')} for ${ratioFrom} old`],
    };
  }
  const gross =
    type === 'Dividend' && quantity === 0
      ? `${money.amount(amount)} in total`
      : lot(quantity, money.entered(price));
  return {
    amount: money.signed(cashFlow(transaction)),
    terms: fee ? [gross, `fee ${money.entered(fee)}`] : [gross],
  };
}

interface Props {
  transaction: Transaction;
  /** Why the ledger skips it. */
  problem: Problem | undefined;
  onEdit(transaction: Transaction): void;
  onDelete(transaction: Transaction): void;
}

function PlainLedgerRow({ transaction, problem, onEdit, onDelete }: Props) {
  const styles = useStyles(portfolioStyles);
  const money = useMoney(transaction.currency);
  const { amount, terms } = describe(transaction, money);
  return (
    <PageCard flush style={styles.row}>
      <View style={styles.fill}>
        <FigureRow
          testID="transaction-row"
          title={transaction.type}
          amount={amount}
          details={[formatDate(transaction.date), ...terms]}
          warning={problem && 'Not counted'}
          problem={problem && explain(problem)}
          note={transaction.note}
          beforeControl
          onPress={() => onEdit(transaction)}
        />
      </View>
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${nameEntry(transaction)}`}
        style={styles.control}
        onPress={() => onDelete(transaction)}
      />
    </PageCard>
  );
}

export const LedgerRow = memo(PlainLedgerRow);
