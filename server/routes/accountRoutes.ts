import { json, Router, type Request, type RequestHandler } from 'express';
import {
  MAX_SYNC_BYTES,
  signInRequestSchema,
} from '../../src/contract/account';
import type { Accounts } from '../accounts/createAccounts';
import { parseInput } from '../parseInput';
import { limitRate } from '../http/limitRate';

const MAX_SIGN_IN_BYTES = 4096;

function tokenOf(request: Request): string {
  return /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
}

export function accountRoutes(
  accounts: Accounts,
  mailsPerMinute: number,
): Router {
  // Runs ahead of the body parser, so that a stranger's upload is never parsed.
  const requireUser: RequestHandler = async (request, response, next) => {
    response.locals.userId = await accounts.userOf(tokenOf(request));
    next();
  };

  return Router()
    .post(
      '/auth/sign-in',
      json({ limit: MAX_SIGN_IN_BYTES }),
      limitRate(mailsPerMinute, request => request.body?.code !== undefined),
      async (request, response) => {
        const { email, code } = parseInput(signInRequestSchema, request.body);
        if (code) {
          response.json(await accounts.signIn(email, code));
          return;
        }
        await accounts.sendCode(email);
        response.status(202).json({});
      },
    )
    .post('/auth/sign-out', requireUser, async (request, response) => {
      await accounts.signOut(tokenOf(request));
      response.status(204).end();
    })
    .put(
      '/sync',
      requireUser,
      json({ limit: MAX_SYNC_BYTES }),
      async (request, response) => {
        const reply = await accounts.sync(response.locals.userId, request.body);
        response.type('json').send(reply);
      },
    )
    .delete('/account', requireUser, async (_request, response) => {
      await accounts.remove(response.locals.userId);
      response.status(204).end();
    });
}
