import { INKS, type Ink } from '../../theme';

export const DEFAULT_INK: Ink = INKS[0];

/** Stored colours are plain text, and a later release may add more. */
export function inkNamed(color: string | undefined): Ink | undefined {
  return INKS.find(ink => ink === color);
}
