import {
  toCalendarDate,
  toDayNumber,
  type DayNumber,
} from '../../contract/calendar';
import type { Anchor, ChartDrawing } from '../types';

/** An anchor as the UI thread holds it. */
export interface Pin {
  day: DayNumber;
  price: number;
}

export interface Sketch extends Omit<ChartDrawing, 'points'> {
  pins: Pin[];
}

export function toSketch({ points, ...drawing }: ChartDrawing): Sketch {
  return {
    ...drawing,
    pins: points.map(({ date, price }) => ({ day: toDayNumber(date), price })),
  };
}

export function toAnchors(pins: Pin[]): Anchor[] {
  return pins.map(({ day, price }) => ({ date: toCalendarDate(day), price }));
}
