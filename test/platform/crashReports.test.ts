import { scrubCrashReport } from '../../src/services/native/scrubCrashReport';

const frame = {
  filename: 'app:///main.jsbundle',
  function: 'replay',
  lineno: 1,
  colno: 4821,
};

const scrubbed = scrubCrashReport({
  event_id: 'e1',
  release: 'app.longwick@1.0+1',
  message: 'PRIVATE note',
  user: { email: 'PRIVATE@example.com' },
  request: { headers: { Authorization: 'Bearer PRIVATE' } },
  breadcrumbs: [{ data: { url: '/quotes?symbols=PRIVATE' } }],
  extra: { __serialized__: { note: 'PRIVATE' } },
  tags: { route: 'chart/PRIVATE' },
  transaction: 'chart/PRIVATE',
  contexts: {
    os: { name: 'iOS', version: '18.1' },
    device: { model: 'iPhone16,1', name: "PRIVATE's phone" },
    state: { state: { type: 'redux', value: { symbol: 'PRIVATE' } } },
  },
  exception: {
    values: [
      {
        type: 'TypeError',
        value: "Cannot read property 'PRIVATE' of undefined",
        mechanism: {
          type: 'onerror',
          handled: false,
          data: { url: 'PRIVATE' },
        },
        stacktrace: { frames: [{ ...frame, vars: { token: 'PRIVATE' } }] },
      },
    ],
  },
});

test('a crash report carries nothing of the user', () => {
  expect(JSON.stringify(scrubbed)).not.toContain('PRIVATE');
});

test('a crash report still says what failed, where and on which phone', () => {
  expect(scrubbed).toMatchObject({
    release: 'app.longwick@1.0+1',
    contexts: { os: { version: '18.1' }, device: { model: 'iPhone16,1' } },
    exception: {
      values: [
        {
          type: 'TypeError',
          mechanism: { handled: false },
          stacktrace: { frames: [frame] },
        },
      ],
    },
  });
});
