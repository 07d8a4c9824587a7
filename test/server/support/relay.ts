import { createRelay } from '../../../server/market/createRelay';
import { createScriptedSource } from './scriptedSource';

export function openRelay(script) {
  const source = createScriptedSource(script);
  const clock = { time: Date.parse('2024-05-01T15:00:00Z') };
  return { source, clock, relay: createRelay(source, () => clock.time) };
}

/** Pages back as the app does, until a page is empty. Gives the pages, oldest first. */
export async function allPages(readPage) {
  const pages = [];
  for (
    let page = await readPage();
    page.length > 0;
    page = await readPage(page[0].date)
  ) {
    pages.unshift(page);
  }
  return pages;
}
