import pickBy from 'lodash/pickBy';
import { z } from 'zod';

const address = (protocol: RegExp, example: string) =>
  z
    .string()
    .refine(
      url => URL.canParse(url) && protocol.test(url),
      `must be an address like ${example}`,
    );

function wholeNumber(min: number, max: number) {
  const hint = `must be a whole number from ${min} to ${max}`;
  return z
    .string()
    .transform(Number)
    .pipe(z.int(hint).min(min, hint).max(max, hint));
}

const LOG_LEVELS = ['info', 'warn', 'error', 'silent'] as const;

const settingsSchema = z.object({
  PORT: wholeNumber(0, 65_535),
  HOST: z.string().optional(),
  MARKET_DATA_URL: address(/^https?:\/\//, 'https://prices.example.com'),
  MARKET_DATA_KEY: z
    .string()
    .trim()
    .regex(/^[!-~]+$/, 'must be ASCII without spaces')
    .optional(),
  DATABASE_URL: address(
    /^postgres(ql)?:\/\//,
    'postgres://user:password@host/longwick',
  ),
  SMTP_URL: address(/^smtps?:\/\//, 'smtps://user:password@host'),
  MAIL_FROM: z
    .string()
    .includes('@', 'must be a sender like Longwick <codes@example.com>'),
  TRUSTED_PROXIES: wholeNumber(0, 10).optional(),
  REQUESTS_PER_MINUTE: wholeNumber(1, 100_000_000).optional(),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
});

/** Fails with a line for each setting that is missing or wrong. It never repeats a value, which may hold a password. */
export function readSettings(
  environment: NodeJS.ProcessEnv,
): z.infer<typeof settingsSchema> {
  const parsed = settingsSchema.safeParse(pickBy(environment), {
    error: () => 'is not set',
  });
  if (!parsed.success) {
    const lines = parsed.error.issues.map(
      ({ path, message }) => `${path.join()} ${message}.`,
    );
    throw new Error(lines.join('\n'));
  }
  return parsed.data;
}
