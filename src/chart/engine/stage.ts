import type { Study } from '../../indicators/study';
import {
  priceLayers,
  studyLayers,
  volumeLayers,
  type Layer,
} from '../paint/layers';
import { LEGEND_SHARE, setLegend } from '../paint/legend';
import type { Studio } from '../paint/studio';
import { inheritTiles, keepTiles, untiled } from '../paint/tiledLayer';
import type { Band } from '../view/layout';
import { slotOfDay } from '../view/timeline';
import type { Pane, Scene, Stage } from './state';

const VOLUME_SHARE = 0.15;
/** Shares of the price pane left free above and below the prices. */
const PRICE_MARGIN = { top: 0.04, foot: 0.18 };
const SUB_PANE_MARGIN = 5;

function buildPane(
  studio: Studio,
  scene: Scene,
  band: Band,
  studies: Study[],
  middle: Layer[],
): Pane {
  'worklet';
  const traces = studies.flatMap(study => study.traces);
  const legend = setLegend(studio, scene, { ...band, studies }, null);
  const top = band.top + Math.min(legend.height, band.height * LEGEND_SHARE);
  return {
    ...band,
    studies,
    legend,
    unit: 'price',
    bounds: null,
    guides: [],
    layers: studyLayers(studies, scene.theme, middle).map(untiled),
    slide: null,
    ranged: traces.map(trace => trace.values),
    holdsZero: traces.some(trace => trace.shape === 'columns'),
    empty: true,
    scale: {
      log: false,
      low: 0,
      high: 1,
      top,
      bottom: band.top + band.height - SUB_PANE_MARGIN,
    },
  };
}

function buildPricePane(studio: Studio, scene: Scene): Pane {
  'worklet';
  const { series, chartType, theme, layout } = scene;
  const { height } = layout.panes[0];
  const overlays = scene.studies.filter(study => study.pane === 'overlay');
  const pane = buildPane(
    studio,
    scene,
    layout.panes[0],
    overlays,
    priceLayers(series, chartType, theme),
  );
  const closesOnly = chartType === 'line' || chartType === 'area';
  pane.ranged.push(
    ...(closesOnly ? [series.close] : [series.high, series.low]),
  );
  pane.scale.log = scene.logScale;
  pane.scale.top += height * PRICE_MARGIN.top;
  pane.scale.bottom =
    height - Math.max(height * PRICE_MARGIN.foot, layout.buttonRoom);
  return pane;
}

function buildVolumePane(studio: Studio, scene: Scene): Pane {
  'worklet';
  const band = scene.layout.panes[0];
  const pane = buildPane(
    studio,
    scene,
    band,
    [],
    volumeLayers(scene.series, scene.theme),
  );
  pane.scale.top = band.height * (1 - VOLUME_SHARE);
  pane.scale.bottom = band.height;
  return { ...pane, ranged: [scene.series.volume], holdsZero: true };
}

export function buildStage(studio: Studio, scene: Scene): Stage {
  'worklet';
  const subPanes = scene.studies
    .filter(study => study.pane === 'sub')
    .map((study, index) => ({
      ...buildPane(studio, scene, scene.layout.panes[index + 1], [study], []),
      unit: study.unit,
      bounds: study.note ? null : study.bounds,
      guides: study.note ? [] : study.guides,
    }));
  const panes = [buildPricePane(studio, scene), ...subPanes];
  const lengths = panes.flatMap(pane =>
    pane.ranged.map(values => values.length),
  );
  return {
    scene,
    studio,
    panes,
    volume: buildVolumePane(studio, scene),
    extent: { bars: scene.series.day.length, slots: Math.max(...lengths) },
    slotsByDay: {},
    skyline: null,
    shown: {},
  };
}

export function inheritOutlines(stage: Stage, before: Stage): void {
  'worklet';
  const last = before.extent.bars - 1;
  const shift =
    slotOfDay(stage.scene.series, before.scene.series.day[last]) - last;
  const panesBefore = [before.volume, ...before.panes];
  [stage.volume, ...stage.panes].forEach((pane, index) =>
    pane.layers.forEach((heir, place) => {
      const layerBefore = panesBefore[index]?.layers[place];
      if (layerBefore) {
        inheritTiles(heir, layerBefore, shift);
      }
    }),
  );
}

/** Frees the stage's Skia objects. Its studio serves the next one. */
export function strikeStage(stage: Stage): void {
  'worklet';
  [...stage.panes, stage.volume].forEach(pane => {
    pane.layers.forEach(layer => keepTiles(layer, []));
    pane.slide?.picture.dispose();
  });
  stage.skyline?.path.dispose();
}
