import { useState } from 'react';
import { ConfirmSheet, useToast } from '../../../../components';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { describeFailure } from '../../../../store/account/describeFailure';
import { deleteAccount, signOut } from '../../../../store/account/session';
import { selectUnsentCount } from '../../../../store/sync/outbox';
import { counted } from '../../../../utils/counted';

/** Signing out and deleting the account, each behind a question. Render `sheets`. */
export function useAccountExits() {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const unsent = useAppSelector(selectUnsentCount);
  const waiting = counted(unsent, 'change');
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const [deleting, setDeleting] = useState(false);
  const close = () => setAsking(null);

  async function confirmDelete() {
    setDeleting(true);
    try {
      await dispatch(deleteAccount());
      toast('Account deleted');
    } catch (error) {
      toast(`Account not deleted. ${describeFailure(error)}`);
    }
    setDeleting(false);
  }

  const sheets = (
    <>
      <ConfirmSheet
        open={asking === 'signOut'}
        onClose={close}
        title="Sign out?"
        message={
          unsent > 0
            ? `Your data stays on this phone. ${waiting} will not be backed up until you sign in again.`
            : 'Your data stays on this phone, and stops syncing.'
        }
        confirmLabel="Sign out"
        onConfirm={() => dispatch(signOut())}
      />
      <ConfirmSheet
        open={asking === 'delete'}
        onClose={close}
        title="Delete account?"
        message="Your backup is erased for good and every phone is signed out. The data on this phone stays."
        confirmLabel="Delete"
        destructive
        onConfirm={confirmDelete}
      />
    </>
  );

  return {
    sheets,
    deleting,
    askSignOut: () => setAsking('signOut'),
    askDelete: () => setAsking('delete'),
  };
}
