import { expect, test as base } from '@playwright/test';
import { startDevBackend } from '../../../dev/server/startDevBackend';
import { startSampleSource } from '../../../dev/source/startSampleSource';
import { createTestDatabase } from '../../support/database';
import { collectErrors } from './consoleErrors';
import { Phone } from './phone';
import { startSite } from './site';

export { expect, Phone };
export { pointIn, type Point } from './touch';

interface Options {
  /** Keeps accounts in a fresh PostgreSQL database in place of memory. */
  postgres: boolean;
  /** A folder of price files for the sample source. */
  marketFiles: string | undefined;
}

interface Fixtures {
  source: Awaited<ReturnType<typeof startSampleSource>>;
  backend: Awaited<ReturnType<typeof startDevBackend>>;
  /** Any still here when the test ends fail it. A test that expects one takes it out. */
  consoleErrors: string[];
  phone: Phone;
  /** Another phone on the same backend. */
  secondPhone: Phone;
}

export const test = base.extend<Options & Fixtures>({
  postgres: [false, { option: true }],
  marketFiles: [undefined, { option: true }],

  async source({ marketFiles }, provide) {
    const source = await startSampleSource({
      port: 0,
      files: marketFiles,
      moving: false,
    });
    await provide(source);
    await source.close();
  },

  async backend({ source, postgres }, provide) {
    const database = postgres ? await createTestDatabase() : undefined;
    const backend = await startDevBackend({
      port: 0,
      marketDataUrl: source.url,
      databaseUrl: database?.url,
    });
    await provide(backend);
    await backend.close();
    await database?.drop();
  },

  async baseURL({ backend }, provide) {
    const site = await startSite(backend.url);
    await provide(site.url);
    site.close();
  },

  consoleErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors, 'errors in the browser console').toEqual([]);
    },
    { auto: true },
  ],

  async phone({ page }, provide) {
    await provide(await Phone.on(page));
  },

  async secondPhone({ browser, consoleErrors }, provide) {
    const context = await browser.newContext();
    collectErrors(context, consoleErrors);
    await provide(await Phone.on(await context.newPage()));
    await context.close();
  },
});
