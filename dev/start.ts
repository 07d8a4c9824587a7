import { once } from 'node:events';
import { createServer } from 'node:net';
import { z } from 'zod';
import { startPreview } from './browser/serve/startPreview';
import { startDevBackend } from './server/startDevBackend';
import { startSampleSource } from './source/startSampleSource';

const port = (name: string, usual: number) => {
  const message = `${name} must be a port number from 1 to 65535.`;
  return z.coerce
    .number(message)
    .int(message)
    .min(1, message)
    .max(65535, message)
    .default(usual);
};

const settingsSchema = z
  .object({
    WEB_PORT: port('WEB_PORT', 8080),
    PORT: port('PORT', 3000),
    BACKEND_HOST: z.string().optional(),
    MARKET_FILES: z.string().optional(),
    MARKET_DATA_URL: z
      .url('MARKET_DATA_URL must be an address such as https://example.com.')
      .optional(),
    MARKET_DATA_KEY: z.string().optional(),
    DATABASE_URL: z.string().optional(),
  })
  .refine(
    ({ WEB_PORT, PORT }) => WEB_PORT !== PORT,
    'WEB_PORT and PORT must differ.',
  );

function readSettings() {
  const given = Object.entries(process.env).filter(([, value]) => value);
  const settings = settingsSchema.safeParse(Object.fromEntries(given));
  if (!settings.success) {
    throw new Error(settings.error.issues[0].message);
  }
  return settings.data;
}

/** Tried first, because webpack's server throws about a taken port where nothing can catch it. */
async function refuseTakenPort(setting: string, number: number) {
  const probe = createServer().listen(number, '127.0.0.1');
  await once(probe, 'listening').catch(error => {
    throw error.code === 'EADDRINUSE'
      ? new Error(
          `Port ${number} is taken: stop what is using it, or set ${setting} to another.`,
        )
      : error;
  });
  await once(probe.close(), 'close');
}

async function start() {
  const settings = readSettings();
  await refuseTakenPort('WEB_PORT', settings.WEB_PORT);
  await refuseTakenPort('PORT', settings.PORT);

  const marketDataUrl =
    settings.MARKET_DATA_URL ??
    (await startSampleSource({ port: 0, files: settings.MARKET_FILES })).url;
  const backend = await startDevBackend({
    port: settings.PORT,
    host: settings.BACKEND_HOST,
    marketDataUrl,
    marketDataKey: settings.MARKET_DATA_KEY,
    databaseUrl: settings.DATABASE_URL,
    print: console.log,
  });

  const accounts = settings.DATABASE_URL ? 'PostgreSQL' : 'memory';
  console.log(
    `The backend is at ${backend.url}, with accounts in ${accounts}. Building the app…`,
  );
  const address = await startPreview({
    port: settings.WEB_PORT,
    backendUrl: backend.url,
    sampleData: !settings.MARKET_DATA_URL,
  });
  console.log(`Longwick is ready at ${address}`);
}

// Every server lives in this one process, so Ctrl-C stops them all.
start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
