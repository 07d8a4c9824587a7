import {
  toCalendarDate,
  toDayNumber,
  weekdayOf,
} from '../../../src/contract/calendar';

/** `count` weekdays, oldest first. */
export function weekdays(count, last = '2024-05-03') {
  const dates = [];
  for (let day = toDayNumber(last); dates.length < count; day--) {
    if (weekdayOf(day) < 5) {
      dates.push(toCalendarDate(day));
    }
  }
  return dates.reverse();
}

/** Bars that swing between about `low` and `high`. */
export function wavyBars(
  count,
  { low = 90, high = 110, last = undefined } = {},
) {
  const range = high - low;
  const priceAt = index =>
    low +
    range * (0.5 + 0.3 * Math.sin(index / 9) + 0.15 * Math.sin(index * 1.3));
  return weekdays(count, last).map((date, index) => {
    const open = priceAt(index - 1);
    const close = priceAt(index);
    return {
      date,
      open,
      close,
      high: Math.max(open, close) + range * 0.05,
      low: Math.min(open, close) - range * 0.05,
      volume: 1e6 * (2 + Math.sin(index)),
    };
  });
}

export function flatBars(count, price = 100) {
  return weekdays(count).map(date => ({
    date,
    open: price,
    high: price,
    low: price,
    close: price,
    volume: 0,
  }));
}

/** Alike rising candles, but for those so many bars from the end, which fall. */
export function markedBars(count, ...fromEnd) {
  return flatBars(count).map((bar, index) => {
    const [open, close] = fromEnd.includes(count - index)
      ? [101, 99]
      : [99, 101];
    return { ...bar, open, close, low: 97, high: 103 };
  });
}
