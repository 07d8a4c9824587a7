import { CODE_LIFETIME_MINUTES } from '../../src/contract/account';
import { ApiError } from '../ApiError';
import { reasonOf } from '../faults';
import type { Mailer } from '../mail/Mailer';
import type { CodeRepository, SignInState } from './AccountStore';
import { hashOf, newCode } from './secrets';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const CODES_PER_HOUR = 5;
const TRIES_PER_CODE = 5;

interface SignInCodes {
  send(email: string): Promise<void>;
  /** Uses up a right code, and one try for a wrong one, which it refuses. */
  redeem(email: string, code: string): Promise<void>;
}

function countSend(state: SignInState, time: number): SignInState {
  const recent = state.sentAt.filter(sent => sent > time - HOUR_MS);
  if (recent.length >= CODES_PER_HOUR) {
    const waitMs = recent[0] + HOUR_MS - time;
    throw new ApiError(
      429,
      'TOO_MANY_CODES',
      `Too many codes were sent to this address. Try again in ${Math.ceil(
        waitMs / MINUTE_MS,
      )} min`,
      { retryAfterSeconds: Math.ceil(waitMs / 1000) },
    );
  }
  return { ...state, sentAt: [...recent, time] };
}

function uncountSend(state: SignInState, time: number): SignInState {
  const place = state.sentAt.indexOf(time);
  return {
    ...state,
    sentAt: state.sentAt.filter((_, index) => index !== place),
  };
}

function liveCode({ code }: SignInState, time: number): SignInState['code'] {
  return code && code.triesLeft > 0 && time < code.expiresAt ? code : null;
}

export function createSignInCodes(
  codes: CodeRepository,
  mailer: Mailer,
  now: () => number,
): SignInCodes {
  return {
    async send(email) {
      const address = hashOf(email);
      const time = now();
      const code = newCode();
      await codes.forgetBefore(time - HOUR_MS);
      await codes.change(address, state => countSend(state, time));
      try {
        await mailer.sendCode(email, code);
      } catch (error) {
        // An outage must not lock the address out. The code was never stored, so it gave no free guesses.
        await codes.change(address, state => uncountSend(state, time));
        throw new ApiError(
          503,
          'MAIL_UNAVAILABLE',
          'The code could not be sent. Check the address and try again',
          {
            reason: reasonOf(error)
              .replaceAll(code, '[code]')
              .replaceAll(email, '[address]'),
          },
        );
      }
      await codes.change(address, state => ({
        ...state,
        code: {
          hash: hashOf(email, code),
          expiresAt: time + CODE_LIFETIME_MINUTES * MINUTE_MS,
          triesLeft: TRIES_PER_CODE,
        },
      }));
    },

    async redeem(email, code) {
      const time = now();
      const hash = hashOf(email, code);
      const before = await codes.change(hashOf(email), state => {
        const live = liveCode(state, time);
        const survives = live && live.hash !== hash;
        return {
          ...state,
          code: survives ? { ...live, triesLeft: live.triesLeft - 1 } : null,
        };
      });
      const expected = liveCode(before, time);
      if (expected?.hash !== hash) {
        throw new ApiError(
          400,
          'WRONG_CODE',
          expected && expected.triesLeft > 1
            ? 'That code is wrong. Use the one in the newest email'
            : 'That code is wrong or has expired. Ask for a new one',
        );
      }
    },
  };
}
