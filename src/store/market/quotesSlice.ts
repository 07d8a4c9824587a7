import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Quote } from '../../contract/market';
import type { Fetched } from '../../repositories/cache/ReplyCache';
import type { FreshQuotes } from '../../repositories/QuoteRepository';

export interface QuotesState {
  bySymbol: Record<string, Quote | undefined>;
  /** When each symbol's quote was fetched. */
  fetchedAt: Record<string, number | undefined>;
  /** How many mounted views show each symbol. */
  viewers: Record<string, number>;
}

const initialState: QuotesState = { bySymbol: {}, fetchedAt: {}, viewers: {} };

export const quotesSlice = createSlice({
  name: 'quotes',
  initialState,
  reducers: {
    quotesRestored(state, { payload }: PayloadAction<Fetched<Quote>[]>) {
      for (const { value, fetchedAt } of payload) {
        state.bySymbol[value.symbol] = value;
        state.fetchedAt[value.symbol] = fetchedAt;
      }
    },
    quotesFetched(state, { payload }: PayloadAction<FreshQuotes>) {
      for (const quote of payload.quotes) {
        state.bySymbol[quote.symbol] = quote;
        state.fetchedAt[quote.symbol] = payload.fetchedAt;
      }
    },
    symbolsShown({ viewers }, { payload }: PayloadAction<string[]>) {
      for (const symbol of payload) {
        viewers[symbol] = (viewers[symbol] ?? 0) + 1;
      }
    },
    symbolsHidden({ viewers }, { payload }: PayloadAction<string[]>) {
      for (const symbol of payload) {
        if (--viewers[symbol] === 0) {
          delete viewers[symbol];
        }
      }
    },
  },
});

export const { quotesRestored, quotesFetched, symbolsShown, symbolsHidden } =
  quotesSlice.actions;
