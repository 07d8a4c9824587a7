export function NewsScreen(): null {
  return null;
}
