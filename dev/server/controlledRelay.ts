import { Router } from 'express';
import mapValues from 'lodash/mapValues';
import type { z, ZodType } from 'zod';
import { ApiError } from '../../server/ApiError';
import { createRelay, type Relay } from '../../server/market/createRelay';
import { createHttpSource } from '../../server/market/httpSource';
import { errorReplySchema } from '../../src/contract/errors';
import { marketControlSchemas } from '../source/marketControls';
import { controlRoute } from './controlRoute';

type Schemas = typeof marketControlSchemas;

export type MarketControls = {
  [Name in keyof Schemas]: (input: z.input<Schemas[Name]>) => Promise<void>;
};

interface ControlledRelay {
  relay: Relay;
  controls: MarketControls;
  routes: Router;
}

/** The real relay, with the sample source's controls. Each use starts a new relay, whose empty caches show the change at once. */
export function createControlledRelay(
  url: string,
  key?: string,
): ControlledRelay {
  const source = createHttpSource({ url, key });
  let current = createRelay(source);

  async function control(name: string, input: unknown): Promise<void> {
    const response = await fetch(new URL(`/dev/${name}`, url), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(input),
    });
    const reply: unknown = await response.json().catch(() => null);
    if (!response.ok) {
      const { code, message } = errorReplySchema.safeParse(reply).data
        ?.error ?? {
        code: 'NOT_SAMPLE_DATA',
        message: 'Only the sample source can be controlled',
      };
      throw new ApiError(response.status, code, message);
    }
    current = createRelay(source);
  }

  return {
    relay: {
      quotes: (...args) => current.quotes(...args),
      bars: (...args) => current.bars(...args),
      search: (...args) => current.search(...args),
      news: (...args) => current.news(...args),
    },
    controls: mapValues(
      marketControlSchemas,
      (_, name) => (input: unknown) => control(name, input),
    ),
    routes: Router().use(
      Object.entries<ZodType>(marketControlSchemas).map(([name, schema]) =>
        controlRoute(name, schema, input => control(name, input)),
      ),
    ),
  };
}
