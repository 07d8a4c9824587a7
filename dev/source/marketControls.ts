import { Router } from 'express';
import times from 'lodash/times';
import { z } from 'zod';
import { symbolSchema } from '../../src/contract/market';
import { controlRoute } from '../server/controlRoute';
import type { SampleMarket } from './sampleMarket';

const price = z.number().min(1e-9).max(1e12);

export const marketControlSchemas = {
  setPrice: z.object({
    symbol: symbolSchema,
    price,
    previousClose: price.optional(),
  }),
  /** Without a symbol it moves every stock that has been asked for. */
  movePrice: z.object({
    symbol: symbolSchema.optional(),
    percent: z.number().min(-99).max(1000),
  }),
  /** A ratio of 2 is a 2:1 split, and 0.1 a 1:10 reverse split. */
  split: z.object({
    symbol: symbolSchema,
    ratio: z.number().min(0.001).max(1000),
  }),
  addBars: z.object({
    symbol: symbolSchema,
    count: z.int().min(1).max(5000).default(1),
  }),
};

export function marketControlRoutes(market: SampleMarket): Router {
  const { setPrice, movePrice, split, addBars } = marketControlSchemas;
  return Router().use(
    controlRoute('setPrice', setPrice, input =>
      market.tapeOf(input.symbol).setPrice(input.price, input.previousClose),
    ),
    controlRoute('movePrice', movePrice, ({ symbol, percent }) => {
      const tapes = symbol ? [market.tapeOf(symbol)] : market.stocksInUse();
      tapes.forEach(tape => tape.movePrice(percent));
    }),
    controlRoute('split', split, ({ symbol, ratio }) =>
      market.tapeOf(symbol).split(ratio),
    ),
    controlRoute('addBars', addBars, ({ symbol, count }) =>
      times(count, market.tapeOf(symbol).addBar),
    ),
  );
}
