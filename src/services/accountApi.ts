import { z } from 'zod';
import {
  sessionSchema,
  syncReplySchema,
  type Session,
  type SyncRecord,
  type SyncReply,
} from '../contract/account';
import { callBackend } from './callBackend';
import type { Backend } from './types';

/** A full batch is about half a megabyte each way, which a weak connection needs time for. */
const SYNC_TIMEOUT_MS = 60_000;

const ignored = z.unknown();

export async function mailCode(backend: Backend, email: string): Promise<void> {
  await callBackend(backend, {
    method: 'POST',
    path: '/auth/sign-in',
    body: { email },
    reply: ignored,
  });
}

export function redeemCode(
  backend: Backend,
  email: string,
  code: string,
): Promise<Session> {
  return callBackend(backend, {
    method: 'POST',
    path: '/auth/sign-in',
    body: { email, code },
    reply: sessionSchema,
  });
}

export async function revokeToken(
  backend: Backend,
  token: string,
): Promise<void> {
  await callBackend(backend, {
    method: 'POST',
    path: '/auth/sign-out',
    token,
    reply: ignored,
  });
}

export async function eraseAccount(
  backend: Backend,
  token: string,
): Promise<void> {
  await callBackend(backend, {
    method: 'DELETE',
    path: '/account',
    token,
    reply: ignored,
  });
}

export function exchangeRecords(
  backend: Backend,
  token: string,
  body: { records: SyncRecord[]; since: number },
): Promise<SyncReply> {
  return callBackend(backend, {
    method: 'PUT',
    path: '/sync',
    token,
    body,
    reply: syncReplySchema,
    timeoutMs: SYNC_TIMEOUT_MS,
  });
}
