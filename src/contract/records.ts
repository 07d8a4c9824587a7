import { z } from 'zod';
import {
  calendarDateSchema,
  compressionSchema,
  instantSchema,
} from './calendar';
import { currencySchema, marketSchema, symbolSchema } from './market';

const MAX_NAME_LENGTH = 40;
const MAX_NOTE_LENGTH = 2000;

export const CHART_TYPES = ['line', 'area', 'candle', 'ohlc'] as const;
export type ChartType = (typeof CHART_TYPES)[number];

export const TRANSACTION_TYPES = [
  'Buy',
  'Sell',
  'Short',
  'Cover',
  'Dividend',
  'Split',
] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

/** The name of a list or portfolio. Forms and the server share its messages. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

export const noteSchema = z
  .string()
  .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters`);

export const recordIdSchema = z.string().min(1).max(200);

const chartType = z.enum(CHART_TYPES);
const position = z.number();

/** What each kind of user record holds besides its id and stamps. */
export const recordDataSchemas = {
  list: z.object({
    name: nameSchema,
    position,
    createdAt: instantSchema.optional(),
  }),
  item: z.object({ listId: recordIdSchema, symbol: symbolSchema, position }),
  portfolio: z.object({
    name: nameSchema,
    baseCurrency: currencySchema,
    position,
  }),
  transaction: z.object({
    portfolioId: recordIdSchema,
    symbol: symbolSchema,
    type: z.enum(TRANSACTION_TYPES),
    date: calendarDateSchema,
    quantity: z.number(),
    price: z.number(),
    fee: z.number(),
    ratioFrom: z.number().nullable(),
    ratioTo: z.number().nullable(),
    amount: z.number().nullable(),
    note: noteSchema,
    currency: currencySchema,
    createdAt: instantSchema,
  }),
  position: z.object({
    portfolioId: recordIdSchema,
    symbol: symbolSchema,
    position,
  }),
  workspace: z.object({
    symbol: symbolSchema,
    /** Null follows the default in Settings, as does a null theme. */
    chartType: chartType.nullable(),
    theme: z.string().nullable(),
    compression: compressionSchema,
    logScale: z.boolean().optional(),
    indicators: z.array(
      z.object({
        id: z.string(),
        params: z.record(z.string(), z.unknown()),
        pane: z.number(),
        color: z.string().optional(),
      }),
    ),
  }),
  drawing: z.object({
    symbol: symbolSchema,
    tool: z.string(),
    points: z.array(z.object({ date: calendarDateSchema, price: z.number() })),
    style: z.object({
      color: z.string().optional(),
      text: noteSchema.optional(),
    }),
    /** A finished bar's close when the points were set. A split changes that close, which gives the factor. */
    basis: z
      .object({
        date: calendarDateSchema,
        compression: compressionSchema,
        close: z.number().positive(),
      })
      .nullish(),
  }),
  alert: z.object({
    symbol: symbolSchema,
    condition: z.enum(['above', 'below', 'pctChange']),
    value: z.number(),
    state: z.enum(['active', 'triggered', 'disabled']),
    triggeredAt: instantSchema.nullable(),
  }),
  settings: z
    .object({
      defaultChartType: chartType,
      theme: z.string(),
      /** Null searches every market. */
      market: marketSchema.nullable(),
      currencyDisplay: z.enum(['symbol', 'code']),
    })
    .partial(),
};

export type RecordKind = keyof typeof recordDataSchemas;
export const RECORD_KINDS = Object.keys(recordDataSchemas) as RecordKind[];

export type RecordData<K extends RecordKind> = z.infer<
  (typeof recordDataSchemas)[K]
>;
