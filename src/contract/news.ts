import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { NewsItem } from './market';

const MAX_HEADLINES = 100;

/** One feed, newest first, from the replies to several batches of symbols. */
export function newestHeadlines(items: readonly NewsItem[]): NewsItem[] {
  const newestFirst = sortBy(
    uniqBy(items, 'id'),
    item => -Date.parse(item.publishedAt),
  );
  return newestFirst.slice(0, MAX_HEADLINES);
}
