import { Refusal, Unreachable } from '../../services/callBackend';
import { SessionEnded } from './withToken';

/** Why signing in, syncing or deleting the account failed, in words for the user. */
export function describeFailure(error: unknown): string {
  if (error instanceof Refusal || error instanceof SessionEnded) {
    return error.message;
  }
  return error instanceof Unreachable
    ? 'The server could not be reached. Check your connection.'
    : 'This phone’s storage could not be used. Check that it has free space.';
}
