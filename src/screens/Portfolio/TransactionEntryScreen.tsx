export function TransactionEntryScreen(): null {
  return null;
}
