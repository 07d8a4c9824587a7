import { TOOLS } from '../../../src/chart/drawings/tools';
import * as commands from '../../../src/chart/engine/commands';
import { setScene } from '../../../src/chart/engine/scene';
import * as settings from '../../../src/chart/engine/settings';
import {
  scrubDown,
  scrubEnd,
  scrubMove,
} from '../../../src/chart/gestures/scrub';
import { fingersCancel } from '../../../src/chart/gestures/touches';
import { CHART_TYPES } from '../../../src/contract/records';
import { rollUp } from '../../../src/contract/rollUp';
import { INDICATORS } from '../../../src/indicators';
import { themes } from '../../../src/theme';
import { toSeries } from '../../../src/utils/series';
import { studiesOf, wavyBars } from '.';

function drawWithEachTool(rig) {
  Object.keys(TOOLS).forEach(tool => {
    const markup = {
      sketches: [],
      selectedId: null,
      armed: { tool, ink: 'pink' },
    };
    const { pins } = rig
      .run(settings.setMarkup, markup)
      .drag([60, 100], [200, 200])
      .last('placed');
    const sketches = [{ id: 'a', tool, ink: 'pink', text: 'Note', pins }];
    rig.run(settings.setMarkup, { sketches, selectedId: 'a', armed: null });
    rig
      .drag([200, 200], [220, 180])
      .drag([130, 150], [150, 170])
      .tap([300, 20]);
  });
}

/** Does everything that a chart can do, once. */
export function tour(rig) {
  const bars = wavyBars(700);
  const series = toSeries(bars, 'D');
  const finger = [{ id: 0, x: 120, y: 20 }];
  rig.run(settings.placeReadout, { width: 360, height: 40, onAppBar: false });
  rig.run(settings.placeOverview, { width: 300, height: 44 });
  rig
    .run(settings.setSupply, { edge: 'more', warmUpBars: 100 })
    .load(bars.slice(-300));
  rig.flick(20, 300).wait(100).show({ series }).settle();
  rig
    .down(100, 200)
    .move([50, 250])
    .lift(0)
    .move([100])
    .run(fingersCancel)
    .up()
    .settle();
  rig.run(scrubDown, finger).run(scrubMove, finger).wait(16).run(scrubEnd);
  rig
    .run(commands.zoomStep, 1)
    .run(commands.turnPage, -1)
    .run(commands.showLatest)
    .settle();
  rig
    .flick(300, 20)
    .settle()
    .run(commands.nudge, 40, 0.5, 100)
    .run(commands.stepCrosshair, -1);
  ['date', 'since'].forEach(kind =>
    rig.run(commands.aimFor, { kind, day: series.day[400] }).settle(),
  );
  drawWithEachTool(rig);

  rig.down([150, 450]).wait(400).move([160]).up();
  INDICATORS.forEach(({ id }) =>
    rig.show({ studies: studiesOf(series, id) }).settle(),
  );
  CHART_TYPES.forEach(chartType =>
    rig
      .show({ chartType, logScale: true, theme: themes.highContrast })
      .settle(),
  );
  const months = toSeries(rollUp(bars, 'M'), 'M');
  rig
    .run(setScene, null)
    .settle()
    .show({ series: months, studies: studiesOf(months, 'kst') })
    .settle();
  return rig.show({ symbol: 'EUR/USD' }).settle();
}
