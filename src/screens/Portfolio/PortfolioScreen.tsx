export function PortfolioScreen(): null {
  return null;
}
