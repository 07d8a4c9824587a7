import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button,
  ConfirmSheet,
  FormPage,
  useLeaveGuard,
  useToast,
} from '../../components';
import { useFollowQuotes } from '../../hooks/useQuote';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { deleteAlert } from '../../store/alerts/edits';
import type { AlertRule } from '../../store/alerts/rules';
import {
  selectQuote,
  selectQuoteFetchedAt,
} from '../../store/market/selectors';
import { newId, selectRecord } from '../../store/records';
import { ConnectionNotice } from '../shared/ConnectionNotice';
import { looksLikePence } from './alertForm';
import { PenceSheet } from './components/PenceSheet';
import { RuleFields } from './components/RuleFields';
import { useAlertForm } from './useAlertForm';
import { useArming } from './useArming';

export function AlertEntryScreen({
  navigation,
  route,
}: ScreenProps<'AlertEntry'>) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  // One id for the form's life, so a double tap on Save makes one alert.
  const [id] = useState(() => route.params?.alertId ?? newId());
  const editing = Boolean(route.params?.alertId);
  const saved = useAppSelector(state => selectRecord(state, 'alert', id));
  const { control, formState, handleSubmit } = useAlertForm(
    saved,
    route.params?.symbol,
  );
  const symbol = useWatch({ control, name: 'symbol' });
  useFollowQuotes(symbol ? [symbol] : []);
  const quote = useAppSelector(state => selectQuote(state, symbol));
  const fetchedAt = useAppSelector(state =>
    selectQuoteFetchedAt(state, symbol),
  );
  const guard = useLeaveGuard(formState.isDirty);
  const arming = useArming();
  const [deleting, setDeleting] = useState(false);
  const [doubted, setDoubted] = useState<AlertRule | null>(null);

  async function save(rule: AlertRule) {
    if ((await arming.arm(id, rule)) && navigation.isFocused()) {
      toast('Alert set');
      guard.leave();
    }
  }

  const submit = handleSubmit(rule =>
    looksLikePence(rule, quote) ? setDoubted(rule) : save(rule),
  );

  const footer = (
    <>
      {editing && (
        <Button
          grow
          kind="dangerOutlined"
          label="Delete"
          onPress={() => setDeleting(true)}
        />
      )}
      <Button grow label="Save" onPress={submit} />
    </>
  );

  return (
    <FormPage title={editing ? 'Edit alert' : 'New alert'} footer={footer}>
      <ConnectionNotice fetchedAt={fetchedAt} />
      <RuleFields control={control} quote={quote} onSubmit={submit} />
      <PenceSheet
        rule={doubted}
        onChoose={save}
        onClose={() => setDoubted(null)}
      />
      <ConfirmSheet
        destructive
        open={deleting}
        onClose={() => setDeleting(false)}
        title="Delete this alert?"
        message="To keep it for later, turn it off in the list instead."
        confirmLabel="Delete alert"
        onConfirm={() => {
          dispatch(deleteAlert(id));
          guard.leave();
        }}
      />
      {arming.prompt}
      {guard.prompt}
    </FormPage>
  );
}
