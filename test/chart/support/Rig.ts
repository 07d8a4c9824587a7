import { disposeEngine, wake } from '../../../src/chart/engine/loop';
import { setScene } from '../../../src/chart/engine/scene';
import { createEngine } from '../../../src/chart/engine/state';
import {
  fingersDown,
  fingersMove,
  fingersUp,
} from '../../../src/chart/gestures/touches';
import { paintPlot } from '../../../src/chart/paint/paintPlot';
import { textWidth } from '../../../src/chart/paint/text';
import { priceLabel } from '../../../src/chart/scales/labels';
import { layOut } from '../../../src/chart/view/layout';
import { slotOfDay } from '../../../src/chart/view/timeline';
import { xOfSlot } from '../../../src/chart/view/viewport';
import { toDayNumber } from '../../../src/contract/calendar';
import { themes } from '../../../src/theme';
import { toSeries } from '../../../src/utils/series';

const FRAME_MS = 16;
const ROW = 150;

/**
 * A real engine on a clock that the test turns. The default size gives a plot
 * 330 points wide. `carry` takes each worklet and value to where the engine runs.
 */
export class Rig {
  time = 0;
  due = [];
  messages = [];
  pictures = {};
  gap = 0;
  fingers = [];
  size = { width: 380, height: 522 };
  pixelRatio = 3;
  options = {
    symbol: 'AAPL',
    chartType: 'candle',
    logScale: false,
    theme: themes.light,
    studies: [],
  };

  constructor({ graphics, typeface }, carry = value => value) {
    Object.assign(this, { graphics, typeface, carry });
    this.engine = carry(createEngine)({
      graphics,
      now: () => this.time,
      nextFrame: work => this.due.push(work),
      soon: work => this.due.push(work),
      show: (surface, picture) => (this.pictures[surface] = picture),
      showGap: width => (this.gap = width),
      tell: message => this.messages.push(message),
    });
  }

  run(worklet, ...args) {
    this.carry(worklet)(this.engine, ...args.map(arg => this.carry(arg)));
    this.carry(wake)(this.engine, 'soon');
    return this;
  }

  close() {
    this.carry(disposeEngine)(this.engine);
    return this.settle();
  }

  show(changes) {
    const options = Object.assign(this.options, changes);
    const subPanes = options.studies.filter(
      study => study.pane === 'sub',
    ).length;
    const latest = priceLabel(options.series.close.at(-1), options.symbol);
    const layout = layOut(this.size, subPanes, latest, this.pixelRatio);
    return this.run(setScene, { ...options, layout, typeface: this.typeface });
  }

  load(bars, changes = {}) {
    return this.show({ series: toSeries(bars, 'D'), ...changes }).settle();
  }

  wait(ms) {
    for (let passed = 0; passed < ms; passed += FRAME_MS) {
      this.time += FRAME_MS;
      this.due.splice(0).forEach(work => work());
      this.afterFrame?.();
    }
    return this;
  }

  settle() {
    for (let frames = 0; this.due.length > 0; frames++) {
      if (frames > 1000) {
        throw new Error('The chart never came to rest');
      }
      this.wait(FRAME_MS);
    }
    return this;
  }

  /** A place is an x, or `[x, y]`. */
  down(...places) {
    const landed = places.map((place, index) => {
      const [x, y = ROW] = [place].flat();
      return {
        id: Math.max(-1, ...this.fingers.map(finger => finger.id)) + 1 + index,
        x,
        y,
      };
    });
    this.fingers.push(...landed);
    return this.run(fingersDown, landed);
  }

  move(places, steps = 5) {
    const starts = this.fingers;
    for (let step = 1; step <= steps; step++) {
      const mix = (from, to) => from + ((to - from) * step) / steps;
      this.fingers = starts.map((start, index) => {
        const [x = start.x, y = start.y] = [places[index]].flat();
        return { id: start.id, x: mix(start.x, x), y: mix(start.y, y) };
      });
      this.wait(FRAME_MS).run(fingersMove, this.fingers);
    }
    return this;
  }

  lift(index) {
    return this.run(fingersUp, this.fingers.splice(index, 1));
  }

  up() {
    return this.run(fingersUp, this.fingers.splice(0));
  }

  tap(place) {
    return this.down(place).up().settle();
  }

  drag(from, to) {
    return this.down(from).move([to]).wait(150).up().settle();
  }

  flick(from, to) {
    return this.down(from).move([to], 4).up();
  }

  get view() {
    return this.engine.view;
  }

  get layout() {
    return this.engine.stage.scene.layout;
  }

  last(kind) {
    return this.messages.findLast(message => message.kind === kind);
  }

  xOf(date) {
    return xOfSlot(
      this.view,
      this.layout.plot.width,
      slotOfDay(this.options.series, toDayNumber(date)),
    );
  }

  /** Follows the point of the data that is now at `x`. */
  mark(x) {
    const { width } = this.layout.plot;
    const slot = this.view.right - this.view.count * (1 - x / width) - 0.5;
    return () => xOfSlot(this.view, width, slot);
  }

  /** The plot as a screen shows it. */
  image() {
    const { Skia } = this.graphics;
    const surface = Skia.Surface.Make(
      this.size.width * this.pixelRatio,
      this.size.height * this.pixelRatio,
    );
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(this.options.theme.colors.surface));
    canvas.scale(this.pixelRatio, this.pixelRatio);
    canvas.drawPicture(this.pictures.plot);
    const image = surface.makeImageSnapshot();
    surface.dispose();
    return image;
  }

  /** Every text on the plot, with the box that it covers. */
  labels() {
    const labels = [];
    const canvas = this.graphics.Skia.PictureRecorder().beginRecording();
    const { studio } = this.engine.stage;
    // Kept pictures are recorded afresh, so that their text is seen too.
    Object.values(studio.pictures).forEach(kept => (kept.key = ''));
    const spy = jest.spyOn(Object.getPrototypeOf(canvas), 'drawText');
    spy.mockImplementation(function (text, x, baseline) {
      const [scale, , dx, , , dy] = this.getTotalMatrix().get();
      const height = 8 * scale;
      const width = textWidth(studio, text) * scale;
      labels.push({
        text,
        x: x * scale + dx,
        y: baseline * scale + dy - height,
        width,
        height,
      });
    });
    paintPlot(canvas, this.engine);
    spy.mockRestore();
    return labels;
  }
}
