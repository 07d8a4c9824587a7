import { test as base } from '../../support';
import { ChartPage } from './ChartPage';
import { writePrices } from './prices';

export { expect, pointIn } from '../../support';
export { PRICES } from './prices';
export { serveBars } from './serveBars';

/** For `test.use`: sheets then open at once, which saves most of a test's time. */
export const REDUCED_MOTION = {
  contextOptions: { reducedMotion: 'reduce' },
} as const;

export const test = base.extend<{ chart: ChartPage }>({
  async marketFiles({}, provide, info) {
    const folder = info.outputPath('prices');
    writePrices(folder);
    await provide(folder);
  },

  async chart({ phone }, provide) {
    await provide(new ChartPage(phone));
  },
});

export function workspace(symbol: string, fields: object) {
  const usual = {
    chartType: null,
    theme: null,
    compression: 'D',
    indicators: [],
  };
  return {
    kind: 'workspace',
    id: `workspace:${symbol}`,
    data: { symbol, ...usual, ...fields },
  };
}
