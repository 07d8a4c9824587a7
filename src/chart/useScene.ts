import once from 'lodash/once';
import { useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { rehearse } from './engine/rehearse';
import type { Scene } from './engine/state';
import type { Link } from './link';
import { priceLabel } from './scales/labels';
import type { ChartOptions } from './types';
import { useTypeface } from './useTypeface';
import { layOut, type PlotPlace } from './view/layout';

const firstTimeOnly = once((work: () => void) => work());

/** What the engine is to draw, once the bars, the font and the plot's size are all known. */
export function useScene(
  link: Link,
  options: ChartOptions,
  size: PlotPlace | null,
): Scene | null {
  const { symbol, series, chartType, logScale, theme, studies } = options;
  const typeface = useTypeface();
  const pixelRatio = useWindowDimensions().scale;
  const look = useMemo(
    () => typeface && { symbol, chartType, logScale, theme, typeface },
    [symbol, chartType, logScale, theme, typeface],
  );

  const waiting = series === null;
  useEffect(() => {
    if (waiting && look && size) {
      firstTimeOnly(() =>
        link.run(rehearse, {
          ...look,
          layout: layOut(size, 1, '', pixelRatio),
        }),
      );
    }
  }, [link, waiting, look, size, pixelRatio]);

  return useMemo(() => {
    if (!series || !size || !look) {
      return null;
    }
    const latest = priceLabel(
      series.close[series.close.length - 1],
      look.symbol,
    );
    const subPanes = studies.filter(study => study.pane === 'sub').length;
    return {
      ...look,
      series,
      studies,
      layout: layOut(size, subPanes, latest, pixelRatio),
    };
  }, [look, series, studies, size, pixelRatio]);
}
