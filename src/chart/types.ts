import type { CalendarDate } from '../contract/calendar';
import type { ChartType } from '../contract/records';
import type { Study } from '../indicators/study';
import type { Ink, Theme } from '../theme';
import type { HistoryEdge, PriceSeries } from '../types';

export type ToolId =
  | 'trend'
  | 'horizontal'
  | 'fibonacci'
  | 'rectangle'
  | 'text';

export interface Anchor {
  date: CalendarDate;
  price: number;
}

/** A drawing whose prices are on the same basis as the series shown. */
export interface ChartDrawing {
  id: string;
  tool: ToolId;
  points: Anchor[];
  ink: Ink;
  text: string;
}

/** What is in view once movement has ended. */
export interface VisibleRange {
  /** The zoom level: how many bars fit the plot. */
  count: number;
  first: CalendarDate;
  last: CalendarDate;
  atLatest: boolean;
}

/** Keep `series`, `studies` and `drawings` the same objects until they change: each new one is copied to the UI thread. */
export interface ChartOptions {
  /** A chart shows one symbol for life. */
  symbol: string;
  /** Null while there is nothing to draw. The view is kept, by date, for the next series. */
  series: PriceSeries | null;
  edge: HistoryEdge;
  chartType: ChartType;
  logScale: boolean;
  theme: Theme;
  studies: Study[];
  /** Bars to keep loaded before the first in view, so that indicators have settled there. */
  warmUpBars: number;
  /** Asks for the series to hold at least this many bars. */
  onNeedBars(total: number): void;
  onRetryHistory(): void;

  drawings: ChartDrawing[];
  /** While a tool is armed, touches place a drawing in this ink and never pan. */
  armed: { tool: ToolId; ink: Ink } | null;
  selectedId: string | null;
  onPlace(tool: ToolId, points: Anchor[]): void;
  onMove(id: string, points: Anchor[]): void;
  onSelect(id: string | null): void;
}

export interface ChartCommands {
  /** Centres the bar that holds `date`, or the nearest, and puts the crosshair on it. */
  showDate(date: CalendarDate): void;
  /** Shows from `date` to the latest bar, as far as the zoom limits allow. */
  showSince(date: CalendarDate): void;
}
