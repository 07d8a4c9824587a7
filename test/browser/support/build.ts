import { buildOnce } from '../../../dev/browser/serve/buildOnce';

/** Builds the app once for the whole run, and tells the workers where it is. */
export default async function buildApp() {
  process.env.LONGWICK_BUILD = await buildOnce({
    name: 'browser-tests',
    entry: 'dev/browser/main.ts',
    mode: 'production',
    sampleData: true,
  });
}
