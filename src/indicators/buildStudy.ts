import mapValues from 'lodash/mapValues';
import type { Ink } from '../theme';
import type { PriceSeries } from '../types';
import { computeIndicator, hasVolume } from './compute';
import type { IndicatorDefinition } from './definition';
import type { Params } from './params';
import type { Fill, Study, Trace } from './study';

/** Such as "MACD 12 26 9". */
export function studyTitle(
  definition: IndicatorDefinition,
  params: Params,
): string {
  const shown = Object.entries(definition.params)
    .filter(([, rule]) => !rule.minor)
    .map(([name]) => params[name]);
  return [definition.short, ...shown].join(' ');
}

/** False for an indicator whose colours all have a fixed meaning. */
export function takesInk({ plots }: IndicatorDefinition): boolean {
  return Object.values(plots).some(plot => !plot?.ink && !plot?.trend);
}

function fillsOf({ fill, plots }: IndicatorDefinition, ink: Ink): Fill[] {
  if (!fill) {
    return [];
  }
  const [top, bottom] = fill.between.map(name =>
    Object.keys(plots).indexOf(name),
  );
  return [{ between: [top, bottom], ink: fill.ink ?? ink }];
}

export function buildStudy(
  definition: IndicatorDefinition,
  params: Params,
  series: PriceSeries,
  ink: Ink,
): Study {
  const { id, pane, unit, plots, guides = [], bounds = null } = definition;
  const blank: Study = {
    title: studyTitle(definition, params),
    pane,
    unit: unit ?? (pane === 'overlay' ? 'price' : 'number'),
    traces: [],
    fills: [],
    guides,
    bounds,
    note: null,
  };
  if (definition.needsVolume && !hasVolume(series)) {
    return { ...blank, note: 'No volume data' };
  }

  const effective = mapValues(
    definition.params,
    (rule, name) => rule.fixedOn?.[series.compression] ?? params[name],
  );
  const outputs = computeIndicator(id, effective, series);
  const traces = Object.entries(plots).map(
    ([name, plot = {}]): Trace => ({
      label: plot.label ?? '',
      values: outputs[name],
      shape: plot.shape ?? 'line',
      ink: plot.ink ?? ink,
      trend: plot.trend?.(outputs, series),
    }),
  );
  return traces.some(({ values }) => values.every(Number.isNaN))
    ? { ...blank, note: 'Not enough data' }
    : { ...blank, traces, fills: fillsOf(definition, ink) };
}
