import upperFirst from 'lodash/upperFirst';
import { useState } from 'react';
import { ActionButton, Divider, Row, Sheet } from '../../../../components';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { resendRefused, selectRefused } from '../../../../store/sync/outbox';
import { syncRequested } from '../../../../store/sync/syncSlice';
import { counted } from '../../../../utils/counted';
import { describeRecord } from './helpers';

const MOST_LISTED = 50;

/** Changes that the server would not take, each with its reason. It takes no room when there are none. */
export function RefusedRow() {
  const dispatch = useAppDispatch();
  const refused = useAppSelector(selectRefused);
  const [open, setOpen] = useState(false);
  const unlisted = refused.length - MOST_LISTED;

  function retry() {
    setOpen(false);
    dispatch(resendRefused());
    dispatch(syncRequested());
  }

  return (
    <>
      {refused.length > 0 && (
        <>
          <Divider />
          <Row
            icon="cloud-alert-outline"
            color="noticeText"
            title={`${counted(refused.length, 'change')} refused`}
            chevron
            onPress={() => setOpen(true)}
          />
        </>
      )}
      <Sheet
        flush
        open={open}
        onClose={() => setOpen(false)}
        title="Not backed up"
        subtitle="These are on this phone only"
        footer={<ActionButton grow label="Retry" onPress={retry} />}
      >
        {refused.slice(0, MOST_LISTED).map(record => (
          <Row
            key={record.id}
            title={describeRecord(record)}
            detail={upperFirst(record.refusal)}
          />
        ))}
        {unlisted > 0 && (
          <Row
            color="secondaryText"
            title={`And another ${counted(unlisted, 'change')}`}
          />
        )}
      </Sheet>
    </>
  );
}
