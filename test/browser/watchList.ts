import type { Phone } from './support';

/** The records of a list whose id is its name. */
export function listRecords(name: string, symbols: string[] = []) {
  return [
    { kind: 'list' as const, id: name, data: { name, position: 1 } },
    ...symbols.map((symbol, position) => ({
      kind: 'item' as const,
      id: `item:${name}:${symbol}`,
      data: { listId: name, symbol, position },
    })),
  ];
}

export const watchRow = (phone: Phone, symbol: string) =>
  phone.page.getByTestId('watch-row').filter({ has: phone.text(symbol) });
