import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ActionButton,
  ConfirmSheet,
  FormPage,
  IconButton,
  useLeaveGuard,
  useToast,
} from '../../components';
import { useFollowQuotes } from '../../hooks/useQuote';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RouteProps } from '../../navigation/types';
import { deleteAlert } from '../../store/alerts/edits';
import type { AlertRule } from '../../store/alerts/rules';
import { describeRule } from '../../store/alerts/wording';
import { selectQuote } from '../../store/market/selectors';
import { newId, selectRecord } from '../../store/records';
import { selectSettings } from '../../store/settings';
import { PenceSheet } from '../shared/PenceSheet';
import { PricesNotice } from '../shared/PricesNotice';
import { looksLikePence } from './alertForm';
import { RuleFields } from './components/RuleFields';
import { useAlertForm } from './useAlertForm';
import { useArming } from './useArming';

export function AlertEntryScreen({
  navigation,
  route,
}: RouteProps<'AlertEntry'>) {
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
  const symbols = symbol ? [symbol] : [];
  useFollowQuotes(symbols);
  const quote = useAppSelector(state => selectQuote(state, symbol));
  const { currencyDisplay } = useAppSelector(selectSettings);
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

  return (
    <FormPage
      title={editing ? 'Edit alert' : 'New alert'}
      actions={
        editing && (
          <IconButton
            icon="trash-can-outline"
            label="Delete alert"
            color="onAppBar"
            onPress={() => setDeleting(true)}
          />
        )
      }
      notice={<PricesNotice symbols={symbols} />}
      footer={
        <ActionButton
          grow
          label="Save"
          busy={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <RuleFields control={control} quote={quote} onSubmit={submit} />
      <PenceSheet
        question={
          doubted && {
            typed: doubted.value,
            describe: value =>
              describeRule({ ...doubted, value }, 'GBP', currencyDisplay),
            onChoose: value => save({ ...doubted, value }),
          }
        }
        onClose={() => setDoubted(null)}
      />
      <ConfirmSheet
        destructive
        open={deleting}
        onClose={() => setDeleting(false)}
        title="Delete alert?"
        message="To keep it for later, turn it off in the list instead."
        confirmLabel="Delete"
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
