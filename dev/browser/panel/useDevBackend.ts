import noop from 'lodash/noop';
import { useCallback, useEffect, useState } from 'react';
import { z } from 'zod';
import { callBackend } from '../../../src/services/callBackend';
import type { DevControls, DevState } from '../../server/startDevBackend';
import { relayedBackend } from '../relayedBackend';

const POLL_MS = 1500;

export function useDevBackend() {
  const [state, setState] = useState<DevState>();

  const refresh = useCallback(
    () =>
      callBackend(relayedBackend, {
        path: '/dev/state',
        reply: z.custom<DevState>(),
      }).then(setState),
    [],
  );

  useEffect(() => {
    const poll = () => navigator.onLine && refresh().catch(noop);
    poll();
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, [refresh]);

  async function send<Name extends keyof DevControls>(
    name: Name,
    body: Parameters<DevControls[Name]>[0],
  ) {
    await callBackend(relayedBackend, {
      method: 'POST',
      path: `/dev/${name}`,
      body,
      reply: z.unknown(),
    });
    await refresh();
  }

  return { state, send };
}
