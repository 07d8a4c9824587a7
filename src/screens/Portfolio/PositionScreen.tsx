export function PositionScreen(): null {
  return null;
}
