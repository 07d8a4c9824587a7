import { useMemo } from 'react';
import type { ChartOptions } from '../../../chart/types';
import type { ActiveIndicator } from '../../../store/workspace';
import type { PriceSeries } from '../../../types';
import { createStudyCache } from '../studyCache';

export function useStudies(
  indicators: readonly ActiveIndicator[],
  series: PriceSeries | null,
): Pick<ChartOptions, 'studies' | 'warmUpBars'> {
  const studiesOf = useMemo(() => series && createStudyCache(series), [series]);
  return useMemo(
    () => ({
      studies: studiesOf?.(indicators) ?? [],
      warmUpBars: Math.max(
        0,
        ...indicators.map(({ definition, params }) =>
          definition.warmUp(params),
        ),
      ),
    }),
    [studiesOf, indicators],
  );
}
