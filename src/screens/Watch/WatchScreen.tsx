export function WatchScreen(): null {
  return null;
}
