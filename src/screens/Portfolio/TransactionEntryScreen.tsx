import { useState } from 'react';
import {
  ActionButton,
  FormPage,
  IconButton,
  Notice,
  useStyles,
} from '../../components';
import { useQuote } from '../../hooks/useQuote';
import { useAppSelector } from '../../hooks/useStore';
import type { RouteProps } from '../../navigation/types';
import { selectCurrentPortfolio } from '../../store/portfolio';
import { selectRecord } from '../../store/records';
import type { Transaction } from '../../types';
import { PenceSheet } from '../shared/PenceSheet';
import { EntryFields } from './components/form/EntryFields';
import { Outcome } from './components/form/Outcome';
import { PortfolioField } from './components/form/PortfolioField';
import { RemovalSheets } from './components/RemovalSheets';
import { useEntryForm } from './form/useEntryForm';
import { formStyles } from './styles/TransactionForm.styles';

export function TransactionEntryScreen({
  route,
}: RouteProps<'TransactionEntry'>) {
  const { symbol, portfolioId = '', transactionId = '' } = route.params;
  const styles = useStyles(formStyles);
  const name = useQuote(symbol)?.name;
  // Held as it was on opening, so that a sync never changes what is being typed over.
  const [edited] = useState(
    useAppSelector(state => selectRecord(state, 'transaction', transactionId)),
  );
  const [chosenId, setChosenId] = useState('');
  const given = useAppSelector(state =>
    selectRecord(state, 'portfolio', portfolioId),
  );
  const chosen = useAppSelector(
    state =>
      selectRecord(state, 'portfolio', chosenId) ??
      selectCurrentPortfolio(state),
  );
  const target = {
    symbol,
    portfolioId: edited?.portfolioId ?? (given ?? chosen)?.id,
    edited,
  };
  const { form, context, ...entry } = useEntryForm(target);
  const refusal = form.formState.errors.root?.message;
  const [doomed, setDoomed] = useState<Transaction | null>(null);

  return (
    <>
      <FormPage
        title={edited ? 'Edit transaction' : 'Add transaction'}
        subtitle={name ? `${symbol} · ${name}` : symbol}
        actions={
          edited && (
            <IconButton
              icon="trash-can-outline"
              label="Delete transaction"
              color="onAppBar"
              onPress={() => setDoomed(edited)}
            />
          )
        }
        footer={
          <>
            <Outcome form={form} context={context} />
            <ActionButton
              label="Save"
              onPress={entry.submit}
              style={styles.save}
            />
          </>
        }
        notice={
          refusal && (
            <Notice
              testID="entry-refusal"
              icon="alert-outline"
              message={refusal}
            />
          )
        }
      >
        {!edited && !given && (
          <PortfolioField portfolio={chosen} onChange={setChosenId} />
        )}
        <EntryFields form={form} context={context} target={target} />
      </FormPage>
      <PenceSheet question={entry.question} onClose={entry.dropQuestion} />
      <RemovalSheets
        doomed={doomed}
        onClose={() => setDoomed(null)}
        onRemoved={entry.leave}
      />
      {entry.leavePrompt}
    </>
  );
}
