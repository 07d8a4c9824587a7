import { useState } from 'react';
import {
  AppText,
  ActionButton,
  ConfirmSheet,
  Sheet,
} from '../../../components';
import { useAppDispatch } from '../../../hooks/useStore';
import type { Problem } from '../../../ledger';
import { removeTransaction } from '../../../store/portfolio';
import type { Transaction } from '../../../types';
import { explainKnockOn, nameEntry } from '../explain';

interface Props {
  /** The transaction to ask about, or null. */
  doomed: Transaction | null;
  onClose(): void;
  onRemoved?(): void;
}

/** Asks before deleting a transaction, and says why if it has to stay. */
export function RemovalSheets({ doomed, onClose, onRemoved }: Props) {
  const dispatch = useAppDispatch();
  const [refusal, setRefusal] = useState<Problem | null>(null);
  const dismiss = () => setRefusal(null);

  function remove(transaction: Transaction) {
    const problem = dispatch(removeTransaction(transaction));
    if (problem) {
      setRefusal(problem);
    } else {
      onRemoved?.();
    }
  }

  return (
    <>
      <ConfirmSheet
        open={doomed !== null}
        onClose={onClose}
        title="Delete transaction?"
        message={doomed ? `This removes ${nameEntry(doomed)}.` : ''}
        confirmLabel="Delete"
        destructive
        onConfirm={() => doomed && remove(doomed)}
      />
      <Sheet
        open={refusal !== null}
        onClose={dismiss}
        title="Not deleted"
        footer={<ActionButton grow label="OK" onPress={dismiss} />}
      >
        <AppText color="secondaryText">
          {refusal && explainKnockOn(refusal)}
        </AppText>
      </Sheet>
    </>
  );
}
