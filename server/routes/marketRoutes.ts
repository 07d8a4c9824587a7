import { Router } from 'express';
import { parseInput } from '../parseInput';
import type { Relay } from '../market/createRelay';
import {
  barsQuery,
  newsQuery,
  quotesQuery,
  searchQuery,
} from './marketQueries';

export function marketRoutes(relay: Relay): Router {
  return Router()
    .get('/quotes', async (request, response) => {
      const { symbols } = parseInput(quotesQuery, request.query);
      response.json(await relay.quotes(symbols));
    })
    .get('/bars', async (request, response) => {
      const { symbol, compression, before } = parseInput(
        barsQuery,
        request.query,
      );
      const bars = await relay.bars(symbol, compression, before);
      response.json(bars.map(bar => ({ symbol, compression, ...bar })));
    })
    .get('/search', async (request, response) => {
      const { q, market } = parseInput(searchQuery, request.query);
      response.json(await relay.search(q, market));
    })
    .get('/news', async (request, response) => {
      const { symbols } = parseInput(newsQuery, request.query);
      response.json(await relay.news(symbols));
    });
}
