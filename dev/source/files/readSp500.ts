import { join } from 'node:path';
import once from 'lodash/once';
import type { Instrument } from '../Instrument';
import { readPriceFile } from './readPriceFile';

/** The real S&P 500 from January 2000 to April 2020, as the vega-datasets package ships it. */
export function readSp500(): Instrument {
  const file = join(
    require.resolve('vega-datasets'),
    '../../data/sp500-2000.csv',
  );
  return {
    listing: {
      symbol: 'SPX',
      name: 'S&P 500 Index',
      exchange: 'INDEX',
      type: 'stock',
      currency: 'USD',
    },
    market: 'US',
    trading: false,
    history: once(() => readPriceFile(file)),
  };
}
