export function DetailsScreen(): null {
  return null;
}
