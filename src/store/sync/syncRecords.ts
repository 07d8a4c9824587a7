import clamp from 'lodash/clamp';
import type { SyncReply } from '../../contract/account';
import { exchangeRecords } from '../../services/accountApi';
import { Refusal } from '../../services/callBackend';
import { syncProgressed } from '../account/accountSlice';
import { withToken } from '../account/withToken';
import { recordsPut } from '../records/reducers';
import { unmarked } from '../records/stamps';
import type { StoredRecord } from '../records/table';
import type { AppThunk } from '../types';
import { arrivals, receipts, refusals, revivals } from './merge';
import { resendAll, selectBatch, selectUnsentCount } from './outbox';

const TOO_LARGE = 413;

/** There is no wait in here, so the records and the revision that covers them are stored in one write. */
const applyReply =
  (sent: StoredRecord[], sentAt: number, reply: SyncReply): AppThunk =>
  (dispatch, getState, { services }) => {
    const { account } = getState();
    dispatch(recordsPut(receipts(getState().records, sent, reply)));
    if (reply.revision < account.revision) {
      // The server was restored from a backup, and has lost records that it once took.
      dispatch(resendAll());
    }
    dispatch(recordsPut(arrivals(getState().records, reply)));

    // The server read its clock at some moment of the round trip. The offset moves only as far as that proves it wrong.
    const serverTime = Date.parse(reply.serverTime);
    const clockOffsetMs = clamp(
      account.clockOffsetMs,
      serverTime - services.clock.now(),
      serverTime - sentAt,
    );
    dispatch(syncProgressed({ revision: reply.revision, clockOffsetMs }));
  };

/** Sends one batch and takes one page of changes. Resolves with whether the server may have more. */
const exchangeOnce =
  (token: string, assertCurrent: () => void): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { services }) => {
    const batch = selectBatch(getState());
    const sentAt = services.clock.now();
    try {
      const reply = await exchangeRecords(services.backend, token, {
        records: batch.map(unmarked),
        since: getState().account.revision,
      });
      assertCurrent();
      dispatch(applyReply(batch, sentAt, reply));
      return reply.more;
    } catch (error) {
      assertCurrent();
      const isTooLarge = error instanceof Refusal && error.status === TOO_LARGE;
      if (!isTooLarge || batch.length === 0) {
        throw error;
      }
      dispatch(recordsPut(refusals(getState().records, batch, error.message)));
      return true;
    }
  };

/** Exchanges records until the phone and the server agree. Run one at a time. */
export const syncRecords =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { services }) =>
    dispatch(
      withToken(async (token, assertCurrent) => {
        const hasUnsent = () => selectUnsentCount(getState()) > 0;
        let more = true;
        while (more || hasUnsent()) {
          more = await dispatch(exchangeOnce(token, assertCurrent));
          assertCurrent();
          if (!more && !hasUnsent()) {
            dispatch(recordsPut(revivals(getState().records)));
          }
        }
        dispatch(syncProgressed({ lastSyncAt: services.clock.now() }));
      }),
    );
