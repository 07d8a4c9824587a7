import times from 'lodash/times';

export const named = count => times(count, index => `S${index}`);

export const tiny = symbols =>
  Object.fromEntries(symbols.map(symbol => [symbol, 20]));

export const cachedSymbols = phone =>
  [
    ...new Set(
      [...phone.files.contents.keys()].flatMap(
        path => path.match(/^bars\/(\w+)/)?.[1] ?? [],
      ),
    ),
  ].sort();
