import { z } from 'zod';
import { instantSchema } from './calendar';
import { recordIdSchema } from './records';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

export const MAX_RECORDS_PER_SYNC = 10_000;
export const MAX_SYNC_BYTES = 8 * 1024 * 1024;
export const MAX_RECORD_BYTES = 64 * 1024;
/** How far ahead of the server's clock a record's `updatedAt` may be. */
export const MAX_STAMP_LEAD_MS = 5 * 60_000;

const EMAIL_HINT = 'Enter an address like investor@example.com';

export const emailSchema = z
  .string(EMAIL_HINT)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_HINT)
  .pipe(z.email(EMAIL_HINT));

const CODE_HINT = `Enter the ${CODE_LENGTH} digits from the email`;

/** Takes a code as it is pasted, so spaces inside it are dropped. */
export const codeSchema = z
  .string(CODE_HINT)
  .overwrite(typed => typed.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_HINT);

/** Without `code` it asks for one by mail. With it, it opens a session. */
export const signInRequestSchema = z.object({
  email: emailSchema,
  code: codeSchema.optional(),
});

export const sessionSchema = z.object({
  token: z.string(),
  userId: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;

/** A record in transit. Its kind and fields may be newer than the reader. */
export const syncRecordSchema = z.looseObject({
  kind: z.string(),
  id: recordIdSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable().default(null),
  data: z.record(z.string(), z.unknown()),
});
export type SyncRecord = z.infer<typeof syncRecordSchema>;

const revisionSchema = z.int().nonnegative();

/** Records are checked one by one, so that a bad one blocks no other. */
export const syncRequestSchema = z.object({
  records: z.array(z.unknown()),
  since: revisionSchema.nullish(),
});

const rejectionSchema = z.object({
  /** The record's place in the request, for one that has no usable id. */
  index: z.int(),
  id: z.string().nullable(),
  code: z.enum(['INVALID_RECORD', 'FUTURE_STAMP']),
  message: z.string(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

export const syncReplySchema = z.object({
  records: z.array(syncRecordSchema),
  rejected: z.array(rejectionSchema),
  /** The `since` of the next request. */
  revision: revisionSchema,
  /** Changes past `revision` are waiting: ask again. */
  more: z.boolean(),
  serverTime: instantSchema,
});
export type SyncReply = z.infer<typeof syncReplySchema>;
