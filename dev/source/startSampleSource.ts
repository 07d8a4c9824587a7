import express, { Router } from 'express';
import { pino } from 'pino';
import { z } from 'zod';
import { parseInput } from '../../server/parseInput';
import { answerError } from '../../server/http/answerError';
import { listen, type Listening } from '../../server/http/listen';
import { logRequests } from '../../server/http/logRequests';
import { countBefore } from '../../server/market/history';
import {
  barsQuery,
  newsQuery,
  quotesQuery,
  searchQuery,
} from '../../server/routes/marketQueries';
import { marketControlRoutes } from './marketControls';
import { articlePage, latestNews } from './news';
import {
  openSampleMarket,
  type SampleMarket,
  type SampleMarketOptions,
} from './sampleMarket';
import { searchListings } from './searchListings';

/** Unlike the backend's own page size, so that development exercises the joining of pages. */
const DAYS_PER_PAGE = 2500;

const articleQuery = z.object({
  number: z.coerce.number().int().min(0).max(1e7),
  symbol: z.string().default(''),
});

interface SampleSourceOptions extends SampleMarketOptions {
  port: number;
  host?: string;
}

function sourceRoutes({ instruments, tapeOf, now }: SampleMarket): Router {
  const listingsOf = (symbols: string[]) =>
    symbols.flatMap(symbol => instruments.get(symbol)?.listing ?? []);

  return Router()
    .get('/quotes', (request, response) => {
      const { symbols } = parseInput(quotesQuery, request.query);
      response.json(
        listingsOf(symbols).map(({ symbol }) => tapeOf(symbol).quote()),
      );
    })
    .get('/bars', (request, response) => {
      const { symbol, before } = parseInput(barsQuery, request.query);
      const rows = tapeOf(symbol).rows();
      const end = before ? countBefore(rows, before) : rows.length;
      const page = rows.slice(Math.max(0, end - DAYS_PER_PAGE), end);
      response.json(page.map(row => ({ symbol, compression: 'D', ...row })));
    })
    .get('/search', (request, response) => {
      const { q, market } = parseInput(searchQuery, request.query);
      response.json(
        searchListings(Array.from(instruments.values()), q, market),
      );
    })
    .get('/news', (request, response) => {
      const { symbols } = parseInput(newsQuery, request.query);
      const subjects = symbols.length > 0 ? listingsOf(symbols) : [undefined];
      response.json(
        subjects.flatMap(listing =>
          latestNews(`http://${request.host}`, now(), listing),
        ),
      );
    })
    .get('/articles/:number', (request, response) => {
      const { number, symbol } = parseInput(articleQuery, {
        ...request.query,
        ...request.params,
      });
      response.send(articlePage(number, instruments.get(symbol)?.listing));
    });
}

/** A market data source for development, which the real relay reads over HTTP. */
export async function startSampleSource({
  port,
  host = '127.0.0.1',
  ...options
}: SampleSourceOptions): Promise<Listening> {
  const market = openSampleMarket(options);
  const app = express().set('etag', false);
  app.use(
    logRequests(pino({ level: 'error' })),
    sourceRoutes(market),
    marketControlRoutes(market),
  );
  app.use(answerError);
  return listen(app, port, host);
}
