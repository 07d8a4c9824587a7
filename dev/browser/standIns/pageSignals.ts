import type { Signal } from '../../../src/services/types';
import { createCell } from '../../../src/utils/createCell';

/** On while both the knob and the browser say so. */
function withBrowser(
  knob: Signal,
  browserSaysSo: () => boolean,
  events: string[],
): Signal {
  const read = () => knob.current() && browserSaysSo();
  const both = createCell(read());
  const update = () => both.set(read());
  knob.subscribe(update);
  events.forEach(event => window.addEventListener(event, update));
  return both;
}

export const browserOnline = (knob: Signal) =>
  withBrowser(knob, () => navigator.onLine, ['online', 'offline']);

export const pageVisible = (knob: Signal) =>
  withBrowser(knob, () => !document.hidden, ['visibilitychange']);
