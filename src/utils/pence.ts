/** A price this many times the going one is more likely pence than a real move. */
const SUSPECT_MULTIPLE = 20;

/** London shares are quoted in pence nearly everywhere else, so people type 215 for £2.15. */
export function mayBePence(
  typed: number,
  currency: string | undefined,
  goingPrice: number | undefined,
): boolean {
  return (
    currency === 'GBP' && !!goingPrice && typed > goingPrice * SUSPECT_MULTIPLE
  );
}

/** To the eight places that a number field holds. */
export function penceToPounds(pence: number): number {
  return Number((pence / 100).toFixed(8));
}
