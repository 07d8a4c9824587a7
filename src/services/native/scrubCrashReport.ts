import type { ErrorEvent } from '@sentry/react-native';
import pick from 'lodash/pick';

/**
 * Keeps what went wrong, where in the code and on what kind of phone, and
 * nothing else. Even an error's message goes, since it can quote a note, a
 * holding or an address.
 */
export function scrubCrashReport(event: ErrorEvent): ErrorEvent {
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'release',
      'dist',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    contexts: {
      os: pick(event.contexts?.os, ['name', 'version']),
      device: pick(event.contexts?.device, ['family', 'model', 'memory_size']),
    },
    exception: {
      values: event.exception?.values?.map(
        ({ type, mechanism, stacktrace }) => ({
          type,
          mechanism: mechanism && pick(mechanism, ['type', 'handled']),
          stacktrace: {
            frames: stacktrace?.frames?.map(frame =>
              pick(frame, [
                'platform',
                'filename',
                'abs_path',
                'module',
                'function',
                'lineno',
                'colno',
                'instruction_addr',
                'in_app',
              ]),
            ),
          },
        }),
      ),
    },
  };
}
