import { createDeviceStandIns } from '../../dev/standIns/device';
import { createDeviceKnobs } from '../../dev/standIns/deviceKnobs';
import { createTableFiles } from '../../dev/standIns/files';
import { whileOnline } from '../../dev/standIns/network';
import type { Backend, Services } from '../../src/services/types';

/** `contents` is there to be read or damaged, and to be handed to a second run of the app. */
export function createMemoryFiles(contents = new Map<string, string>()) {
  return { ...createTableFiles(contents), contents };
}

export function createMemoryKeyValue(contents = new Map<string, string>()) {
  return {
    contents,
    getItem: async (key: string) => contents.get(key) ?? null,
    async setItem(key: string, value: string) {
      contents.set(key, value);
    },
    async removeItem(key: string) {
      contents.delete(key);
    },
    getAllKeys: async () => Array.from(contents.keys()),
  };
}

/** Follows `Date.now()`, and so Jest's fake timers, until `set` stops it. */
function createTestClock() {
  let stoppedAt: number | null = null;
  let advancedMs = 0;
  return {
    now: () => (stoppedAt ?? Date.now()) + advancedMs,
    set(time: number | string) {
      stoppedAt = new Date(time).getTime();
      advancedMs = 0;
    },
    advance(ms: number) {
      advancedMs += ms;
    },
  };
}

const NO_BACKEND: Backend = {
  url: 'https://backend.invalid',
  fetch: () => Promise.reject(new TypeError('Network request failed')),
};

/**
 * A whole phone in memory, turned through `knobs`. Opening a second store on
 * the same services is a restart.
 */
export function createTestServices<Overrides extends Partial<Services>>(
  overrides = {} as Overrides,
) {
  const knobs = createDeviceKnobs();
  const reported: unknown[] = [];
  return {
    ...createDeviceStandIns(knobs),
    knobs,
    files: createMemoryFiles(),
    keyValue: createMemoryKeyValue(),
    clock: createTestClock(),
    crashes: { reported, report: (error: unknown) => reported.push(error) },
    ArticleView: () => null,
    DateChooser: () => null,
    AdBanner: null,
    ...overrides,
    backend: whileOnline(
      overrides.online ?? knobs.online,
      overrides.backend ?? NO_BACKEND,
    ),
  };
}
