import { formatQuantity } from './format';

/** `1 share`, `2.5 shares`, `no shares` */
export function counted(count: number, noun: string): string {
  const digits = formatQuantity(count);
  return `${count === 0 ? 'no' : digits} ${noun}${digits === '1' ? '' : 's'}`;
}
