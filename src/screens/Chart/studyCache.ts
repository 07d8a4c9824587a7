import { buildStudy, type Study } from '../../indicators';
import type { ActiveIndicator } from '../../store/workspace';
import type { PriceSeries } from '../../types';

/** Builds one series' studies, reusing from the last call each whose settings are the same. */
export function createStudyCache(
  series: PriceSeries,
): (indicators: readonly ActiveIndicator[]) => Study[] {
  let built = new Map<string, Study>();
  return indicators => {
    const entries = indicators.map(({ definition, params, ink }) => {
      const key = JSON.stringify([definition.id, params, ink]);
      const study =
        built.get(key) ?? buildStudy(definition, params, series, ink);
      return [key, study] as const;
    });
    built = new Map(entries);
    return entries.map(([, study]) => study);
  };
}
