import { expect, pointIn, type Phone } from '.';

const DATE = /\d+ \w{3} \d{4}/g;

export const plot = ({ page }: Phone) => page.getByTestId('chart-plot');

export const notice = ({ page }: Phone) =>
  page.getByTestId('connection-notice').filter({ visible: true });

export async function rangeLabel(phone: Phone) {
  await expect(plot(phone)).toHaveAttribute('aria-label', / to /);
  return (await plot(phone).getAttribute('aria-label'))!;
}

/** The times of the first and last bars in view. */
export async function datesInView(phone: Phone) {
  const [first, last] = (await rangeLabel(phone))
    .match(DATE)!
    .map(date => Date.parse(`${date} UTC`));
  return { first, last };
}

export async function openChart(phone: Phone, symbol: string) {
  await phone.open(`/chart/${symbol}`);
  return rangeLabel(phone);
}

export async function compress(phone: Phone, name: string) {
  await phone.button(name).tap();
  await expect(plot(phone)).toHaveAttribute(
    'aria-label',
    new RegExp(name, 'i'),
  );
}

/** Drags across this share of the plot; a positive one goes back in time. */
export async function dragBy(phone: Phone, share: number) {
  await phone.touch.drag(
    await pointIn(plot(phone), 0.5 - share / 2),
    await pointIn(plot(phone), 0.5 + share / 2),
  );
}

/** Jumps to the oldest loaded bars, again and again, until `arrived` passes. */
export async function goBackUntil(phone: Phone, arrived: () => Promise<void>) {
  const overview = phone.page.getByTestId('chart-overview');
  await expect(async () => {
    await phone.touch.tap(await pointIn(overview, 0.005));
    await arrived();
  }).toPass({ intervals: [100] });
}
