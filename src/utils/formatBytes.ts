const KB = 1000;
const MB = KB * KB;

/** `0 kB`, `46 kB`, `1.3 MB`, `100 MB` */
export function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / KB);
  return kilobytes < KB
    ? `${kilobytes} kB`
    : `${Number((bytes / MB).toFixed(1))} MB`;
}
