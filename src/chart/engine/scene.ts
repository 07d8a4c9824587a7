import { regrip } from '../gestures/touches';
import { closeStudio, openStudio, type Studio } from '../paint/studio';
import { release } from '../view/motion';
import { slotOfDay } from '../view/timeline';
import {
  barsInView,
  clamp,
  latestView,
  showsLatest,
  withinLimits,
} from '../view/viewport';
import { buildStage, inheritOutlines, strikeStage } from './stage';
import type { Engine, Scene, Stage, StagedEngine } from './state';

function studioFor(engine: Engine, scene: Scene): Studio {
  'worklet';
  const studio = engine.stage?.studio;
  if (studio?.pixelRatio === scene.layout.pixelRatio) {
    return studio;
  }
  if (studio) {
    closeStudio(studio);
  }
  return openStudio(
    engine.host.graphics,
    scene.typeface,
    scene.layout.pixelRatio,
  );
}

function shiftView(engine: Engine, slots: number): void {
  'worklet';
  const { view, motion, scrub } = engine;
  engine.view = { ...view, right: view.right + slots };
  if (motion?.kind === 'travel') {
    motion.from = { ...motion.from, right: motion.from.right + slots };
    motion.to = { ...motion.to, right: motion.to.right + slots };
  }
  if (scrub) {
    scrub.right += slots;
    scrub.span.start += slots;
  }
}

/** Leaves every date where it is on screen, under a finger or in a glide alike. */
function keepPlace(engine: StagedEngine, before: Stage): void {
  'worklet';
  const { scene, extent } = engine.stage;
  const slotNow = (bar: number): number =>
    slotOfDay(scene.series, before.scene.series.day[bar]);
  const idle = !engine.touch && !engine.scrub && !engine.motion;
  const follows = idle && showsLatest(engine.view, before.extent.bars);
  const bar = barsInView(engine.view, before.extent.bars)[1];

  if (slotNow(bar) < 0) {
    engine.motion = null;
    engine.goal ??= { kind: 'rightEdge', day: before.scene.series.day[bar] };
  }
  shiftView(
    engine,
    follows ? extent.bars - before.extent.bars : slotNow(bar) - bar,
  );
  if (engine.crosshair) {
    const samePanes =
      scene.layout.panes[0].height === before.scene.layout.panes[0].height;
    engine.crosshair = {
      bar: clamp(slotNow(engine.crosshair.bar), 0, extent.bars - 1),
      y: samePanes ? engine.crosshair.y : null,
    };
  }
  if (
    follows &&
    extent.slots - extent.bars !== before.extent.slots - before.extent.bars
  ) {
    engine.view = latestView(engine.view.count, extent);
  }
  if (idle) {
    engine.view = withinLimits(engine.view, extent);
  }
}

/** Keeps the right-hand date through a change of compression. */
function keepDate(engine: StagedEngine, before: Stage): void {
  'worklet';
  const { bars } = before.extent;
  if (engine.keptDay === null && !showsLatest(engine.view, bars)) {
    engine.keptDay = before.scene.series.day[barsInView(engine.view, bars)[1]];
  }
  if (engine.keptDay !== null) {
    engine.goal ??= { kind: 'rightEdge', day: engine.keptDay };
  }
}

export function setScene(bare: Engine, scene: Scene | null): void {
  'worklet';
  const before = bare.stage;
  bare.showing = scene !== null;
  if (!scene) {
    bare.touch = null;
    bare.scrub = null;
    bare.motion = before && release(bare.view, before.extent, 0);
    return;
  }
  const engine = Object.assign(bare, {
    stage: buildStage(studioFor(bare, scene), scene),
  });
  if (before) {
    inheritOutlines(engine.stage, before);
    strikeStage(before);
  }
  if (before?.scene.series.compression === scene.series.compression) {
    keepPlace(engine, before);
  } else {
    if (before) {
      keepDate(engine, before);
    }
    engine.motion = null;
    engine.scrub = null;
    engine.crosshair = null;
    engine.view = withinLimits(
      latestView(engine.view.count, engine.stage.extent),
      engine.stage.extent,
    );
  }
  engine.told.bars = 0;
  regrip(engine);
}
