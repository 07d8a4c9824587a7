/** What each of the chart's sheets takes. */
export interface ChartSheetProps {
  open: boolean;
  onClose(): void;
  symbol: string;
}
