import { createHash, randomBytes, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '../../src/contract/account';

const TOKEN_BYTES = 32;

export function newCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function newToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashOf(...parts: string[]): string {
  return createHash('sha256').update(parts.join('\n')).digest('hex');
}
