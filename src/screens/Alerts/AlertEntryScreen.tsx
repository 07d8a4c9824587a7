export function AlertEntryScreen(): null {
  return null;
}
