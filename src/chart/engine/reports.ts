import { trailSpeed } from '../gestures/trail';
import { slotOfDay } from '../view/timeline';
import { barsInView, showsLatest } from '../view/viewport';
import type { Rest, StagedEngine } from './state';

/** History is kept loaded this far before the view: bars, plot widths, and time at the present speed. */
const AHEAD = { bars: 250, plots: 3, ms: 1000 };
/** Requests are rounded up to this many bars, so that a pan makes few. */
const REQUEST_STEP = 250;

/** Slots a millisecond towards older bars. */
function speedBack(engine: StagedEngine): number {
  'worklet';
  const { touch, motion, view, stage, host } = engine;
  if (touch) {
    return Math.max(
      0,
      (trailSpeed(touch.trail, host.now()) * view.count) /
        stage.scene.layout.plot.width,
    );
  }
  return motion?.kind === 'glide' ? Math.max(0, -motion.speed) : 0;
}

/** The oldest slot that must be real: a goal, or the far end of a drawing that reaches into the loaded bars. */
function oldestPinned(engine: StagedEngine): number {
  'worklet';
  const { series } = engine.stage.scene;
  const firstDay = series.day[0];
  let day = Math.min(firstDay, engine.goal?.day ?? firstDay);
  engine.markup.sketches.forEach(({ pins }) => {
    const from = pins[0].day;
    const to = pins[pins.length - 1].day;
    if (from >= firstDay || to >= firstDay) {
      day = Math.min(day, from, to);
    }
  });
  return day < firstDay ? slotOfDay(series, day) - 1 : 0;
}

export function askForBars(engine: StagedEngine): void {
  'worklet';
  const { view, supply, told } = engine;
  if (supply.edge === 'start') {
    return;
  }
  const ahead =
    AHEAD.bars +
    AHEAD.plots * view.count +
    AHEAD.ms * speedBack(engine) +
    supply.warmUpBars;
  const missing = -Math.min(
    view.right - view.count - ahead,
    oldestPinned(engine),
  );
  const total =
    engine.stage.extent.bars + Math.ceil(missing / REQUEST_STEP) * REQUEST_STEP;
  if (missing > 0 && total > told.bars) {
    told.bars = total;
    engine.host.tell({ kind: 'needsBars', total });
  }
}

export function reportRest(engine: StagedEngine): void {
  'worklet';
  const { view, crosshair, stage, told } = engine;
  const { day, compression } = stage.scene.series;
  const [first, last] = barsInView(view, stage.extent.bars);
  const rest: Rest = {
    compression,
    count: Math.round(view.count),
    firstDay: day[first],
    lastDay: day[last],
    atLatest: showsLatest(view, stage.extent.bars),
    crosshairDay: crosshair && day[crosshair.bar],
  };
  const summary = JSON.stringify(rest);
  if (summary !== told.rest) {
    told.rest = summary;
    engine.host.tell({ kind: 'rested', rest });
  }
}
