import once from 'lodash/once';
import { pino } from 'pino';
import { createAccounts } from './accounts/createAccounts';
import { createApp } from './createApp';
import { migrate } from './database/migrate';
import { openDatabase } from './database/openDatabase';
import { listen } from './http/listen';
import { createSmtpMailer } from './mail/smtpMailer';
import { createRelay } from './market/createRelay';
import { createHttpSource } from './market/httpSource';
import { readSettings } from './readSettings';
import { createPostgresAccountStore } from './repositories/postgresAccountStore';

const SHUTDOWN_GRACE_MS = 15_000;

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = pino({ level: settings.LOG_LEVEL });
  await migrate(settings.DATABASE_URL);
  const database = openDatabase(settings.DATABASE_URL, logger);

  const app = createApp({
    relay: createRelay(
      createHttpSource({
        url: settings.MARKET_DATA_URL,
        key: settings.MARKET_DATA_KEY,
      }),
    ),
    accounts: createAccounts({
      store: createPostgresAccountStore(database),
      mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    }),
    logger,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  const server = await listen(app, settings.PORT, settings.HOST);

  const stop = once(async () => {
    logger.info('Stopping');
    await server.close(SHUTDOWN_GRACE_MS);
    await database.close();
  });
  process.on('SIGINT', stop).on('SIGTERM', stop);
  logger.info({ url: server.url }, 'Listening');
}

main().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is already in use: set PORT to another.`
      : error.message,
  );
  process.exitCode = 1;
});
