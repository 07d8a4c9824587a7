export function StorageSection(): null {
  return null;
}
