import escape from 'lodash/escape';
import type { Listing, NewsItem } from '../../src/contract/market';
import { seededRandom } from './generated/seededRandom';
import STORIES from './stories.json';

const HOUR_MS = 3_600_000;
const HOURS_APART = { market: 2, stock: 9, fx: 14 };
const OUTLETS = ['Sample Wire', 'Sample Markets Daily', 'The Sample Ledger'];

type Story = Omit<NewsItem, 'url'>;

/** A subject's stories come out at a steady pace, numbered from 1970, so each keeps its id and time. */
function scheduleOf(listing?: Listing) {
  const topic: keyof typeof STORIES = listing?.type ?? 'market';
  const stories = STORIES[topic];
  const apartMs = HOURS_APART[topic] * HOUR_MS;
  const offsetMs = Math.floor(
    seededRandom(listing?.symbol ?? topic).uniform() * apartMs * stories.length,
  );
  return { stories, apartMs, offsetMs };
}

function storyOf(number: number, listing?: Listing): Story {
  const { stories, apartMs, offsetMs } = scheduleOf(listing);
  const { headline, summary } = stories[number % stories.length];
  const named = (text: string) =>
    text.replaceAll('{name}', () =>
      listing?.type === 'fx' ? listing.symbol : listing?.name ?? '',
    );
  return {
    id: `${listing?.symbol ?? 'market'}-${number}`,
    symbol: listing?.symbol ?? null,
    headline: named(headline),
    source: OUTLETS[number % OUTLETS.length],
    summary: named(summary),
    publishedAt: new Date(number * apartMs + offsetMs).toISOString(),
  };
}

/** The latest stories on a listing, or on the market. Their links lead back to `origin`. */
export function latestNews(
  origin: string,
  now: number,
  listing?: Listing,
): NewsItem[] {
  const { stories, apartMs, offsetMs } = scheduleOf(listing);
  const newest = Math.floor((now - offsetMs) / apartMs);
  const query = listing ? `?symbol=${encodeURIComponent(listing.symbol)}` : '';
  return stories.map((_, age) => ({
    ...storyOf(newest - age, listing),
    url: `${origin}/articles/${newest - age}${query}`,
  }));
}

export function articlePage(number: number, listing?: Listing): string {
  const { headline, source, summary, publishedAt } = storyOf(number, listing);
  const date = new Date(publishedAt).toLocaleDateString('en-GB', {
    dateStyle: 'long',
  });
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${escape(headline)}</title>
<style>
  body { font: 18px/1.55 Georgia, serif; color: #111827; background: #fff; max-width: 36em; margin: 0 auto; padding: 24px 20px; }
  h1 { font-size: 26px; line-height: 1.2; margin: 8px 0 16px; }
  small { font: 14px/1.4 system-ui, sans-serif; color: #4b5563; }
</style>
<main>
  <small>${escape(source)} · ${date}</small>
  <h1>${escape(headline)}</h1>
  <p>${escape(summary)}</p>
  <p>This story comes from Longwick's sample data. It reports no real event, and is no basis for an investment.</p>
</main>
</html>`;
}
