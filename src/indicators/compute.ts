import mapValues from 'lodash/mapValues';
import type { PriceColumns } from '../types';
import { findIndicator } from './catalogue';
import type { Outputs } from './definition';
import { emptyColumn } from './kernels/columns';

/**
 * An indicator's outputs by name: aligned with bar 0, NaN where empty, and
 * longer than the bars where they project. A parameter that is left out takes
 * its default. Throws a RangeError for an unknown id or a bad parameter.
 */
export function computeIndicator(
  id: string,
  params: Record<string, unknown>,
  series: PriceColumns,
): Outputs {
  const definition = findIndicator(id);
  if (!definition) {
    throw new RangeError(`There is no indicator "${id}"`);
  }
  const { data, error } = definition.schema().safeParse(params);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new RangeError(`${id} ${path.join('.')}: ${message}`);
  }
  if (!definition.needsVolume || !series.volume.includes(NaN)) {
    return definition.compute(series, data);
  }
  // One bar without a volume must not blank every value after it.
  const volume = series.volume.map(traded => traded || 0);
  const outputs = definition.compute({ ...series, volume }, data);
  return series.volume.every(Number.isNaN)
    ? mapValues(outputs, ({ length }) => emptyColumn(length))
    : outputs;
}

export function hasVolume({ volume }: PriceColumns): boolean {
  return volume.some(traded => traded > 0);
}
