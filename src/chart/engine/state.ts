import type { SkPath, SkPicture, SkTypeface } from '@shopify/react-native-skia';
import type { Compression, DayNumber } from '../../contract/calendar';
import type { Study } from '../../indicators/study';
import type { PriceSeries } from '../../types';
import type { Edit } from '../drawings/editing';
import type { Pin, Sketch } from '../drawings/pins';
import type { Grip, Point } from '../gestures/grip';
import type { Trail } from '../gestures/trail';
import type { Legend } from '../paint/legend';
import type { Slide } from '../paint/slide';
import type { Graphics, Studio } from '../paint/studio';
import type { TiledLayer } from '../paint/tiledLayer';
import type { ValueScale } from '../scales/valueScale';
import type { ChartOptions, ToolId } from '../types';
import type { Band, Layout, Size } from '../view/layout';
import type { Motion } from '../view/motion';
import type { Span } from '../view/overview';
import { DEFAULT_BARS, type Extent, type Viewport } from '../view/viewport';

/** What to draw. React sends it to the UI thread when it changes, and never for a frame. */
export interface Scene
  extends Pick<
    ChartOptions,
    'symbol' | 'chartType' | 'logScale' | 'theme' | 'studies'
  > {
  series: PriceSeries;
  layout: Layout;
  typeface: SkTypeface;
}

export interface Markup extends Pick<ChartOptions, 'armed' | 'selectedId'> {
  sketches: Sketch[];
}

export type Supply = Pick<ChartOptions, 'edge' | 'warmUpBars'>;

export interface Pane extends Band, Pick<Study, 'unit' | 'bounds' | 'guides'> {
  studies: Study[];
  layers: TiledLayer[];
  slide: Slide | null;
  /** The columns that the scale must hold. */
  ranged: Float64Array[];
  holdsZero: boolean;
  scale: ValueScale;
  /** Whether no value is in view, so that the scale means nothing. */
  empty: boolean;
  legend: Legend;
}

/** A scene with everything worked out from it. */
export interface Stage {
  scene: Scene;
  studio: Studio;
  extent: Extent;
  panes: Pane[];
  /** Shares the price pane's foot, on a scale of its own. */
  volume: Pane;
  slotsByDay: Record<DayNumber, number>;
  skyline: { key: string; path: SkPath } | null;
  /** What the readout and the overview last showed. They are painted again only when it changes. */
  shown: { readout?: string; overview?: string };
}

/** Where the chart came to rest. */
export interface Rest {
  compression: Compression;
  count: number;
  firstDay: DayNumber;
  lastDay: DayNumber;
  atLatest: boolean;
  crosshairDay: DayNumber | null;
}

export type Message =
  | { kind: 'rested'; rest: Rest }
  | { kind: 'needsBars'; total: number }
  | { kind: 'placed'; tool: ToolId; pins: Pin[] }
  | { kind: 'moved'; id: string; pins: Pin[] }
  | { kind: 'selected'; id: string | null };

export type Surface = 'plot' | 'readout' | 'overview';

/** The engine's whole view of the world outside it. */
interface Host {
  graphics: Graphics;
  now(): number;
  nextFrame(work: () => void): void;
  /** Runs `work` once the commands now queued have run. */
  soon(work: () => void): void;
  /** Null leaves the surface blank. */
  show(surface: Surface, picture: SkPicture | null): void;
  /** How many points of the plot lie empty before the oldest bar. */
  showGap(width: number): void;
  tell(message: Message): void;
}

/** A place to show as soon as history reaches back to it. */
export interface Goal {
  kind: 'rightEdge' | 'date' | 'since';
  day: DayNumber;
}

/** From the first finger down to the last one up. */
export interface Touch {
  fingers: (Point & { id: number })[];
  /** An undecided touch already pans, and may yet turn out to be a tap or a hold. */
  mode: 'undecided' | 'pan' | 'crosshair' | Edit;
  start: Point;
  dragged: boolean;
  /** It stopped a glide, so lifting it is no tap. */
  caught: boolean;
  stillSince: number;
  grip: Grip;
  trail: Trail;
}

export interface ReadoutPlace extends Size {
  onAppBar: boolean;
}

/** The whole chart. It lives on the UI thread and is changed in place there. */
export interface Engine {
  host: Host;
  stage: Stage | null;
  /** False while React has no series. The stage is kept to carry the view over. */
  showing: boolean;
  view: Viewport;
  motion: Motion | null;
  goal: Goal | null;
  /** The right-hand date that a change of compression keeps, until the view is moved. */
  keptDay: DayNumber | null;
  touch: Touch | null;
  /** A finger on the overview. The span holds still under it while older pages arrive. */
  scrub: { span: Span; x: number; right: number } | null;
  /** A null `y` sits on the bar's close. */
  crosshair: { bar: number; y: number | null } | null;
  markup: Markup;
  draft: Sketch | null;
  firstPin: Pin | null;
  supply: Supply;
  readout: ReadoutPlace | null;
  overview: Size | null;
  pictures: Record<Surface, SkPicture[]>;
  /** Whether the next frame has anything new to paint. */
  changed: boolean;
  /** Numbers each run of frames. A newer run ends an older one that was only waiting. */
  loop: number;
  /** When the last frame ran, if it painted. Another then always follows, so no frame paints twice. */
  paintedAt: number | null;
  /** A wheel has no last event, so the view counts as moving until this time. */
  busyUntil: number;
  told: { bars: number; rest: string };
}

export type StagedEngine = Engine & { stage: Stage };

export function createEngine(host: Host): Engine {
  'worklet';
  return {
    host,
    stage: null,
    showing: false,
    view: { right: 0, count: DEFAULT_BARS },
    motion: null,
    goal: null,
    keptDay: null,
    touch: null,
    scrub: null,
    crosshair: null,
    markup: { sketches: [], armed: null, selectedId: null },
    draft: null,
    firstPin: null,
    supply: { edge: 'more', warmUpBars: 0 },
    readout: null,
    overview: null,
    pictures: { plot: [], readout: [], overview: [] },
    changed: false,
    loop: 0,
    paintedAt: null,
    busyUntil: 0,
    told: { bars: 0, rest: '' },
  };
}

export function isStaged(engine: Engine): engine is StagedEngine {
  'worklet';
  return engine.showing;
}

/** The crosshair's bar, else the latest. */
export function barInFocus(engine: StagedEngine): number {
  'worklet';
  return engine.crosshair?.bar ?? engine.stage.extent.bars - 1;
}

export function expectsOlder(engine: Engine): boolean {
  'worklet';
  return engine.supply.edge === 'more' || engine.supply.edge === 'loading';
}

/** Whoever moves the view next owns it: earlier movement and wishes are dropped. */
export function takeOver(engine: Engine): void {
  'worklet';
  engine.motion = null;
  engine.goal = null;
  engine.keptDay = null;
}
