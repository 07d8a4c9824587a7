import { json, Router } from 'express';
import type { ZodType } from 'zod';
import { parseInput } from '../../server/parseInput';

/** `POST /dev/<name>`, which checks its JSON and answers once `act` is done. */
export function controlRoute<T>(
  name: string,
  schema: ZodType<T>,
  act: (input: T) => unknown,
): Router {
  return Router().post(`/dev/${name}`, json(), async (request, response) => {
    await act(parseInput(schema, request.body ?? {}));
    response.json({});
  });
}
