export function ChartScreen(): null {
  return null;
}
