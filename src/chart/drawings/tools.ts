import type { Point } from '../gestures/grip';
import type { ToolId } from '../types';

/** One end of a drawing, on screen. */
export interface End extends Point {
  price: number;
}

/** What a drawing looks like. Painting and touching both follow from it. */
export interface Figure {
  lines?: { from: Point; to: Point; brush: 'pen' | 'rule' | 'dashed' }[];
  shades?: { from: Point; to: Point }[];
  /** `align` is how much of the text lies left of `x`, from 0 to 1. */
  labels?: (Point & { text: string; align: number; framed?: boolean })[];
  /** A price to tag on the axis. */
  tagged?: End;
}

export interface Sheet {
  width: number;
  text: string;
  widthOf(label: string): number;
  yOfPrice(price: number): number;
  priceLabel(price: number): string;
}

export interface Tool {
  name: string;
  icon: string;
  hint: string;
  ends: 1 | 2;
  figure(ends: End[], sheet: Sheet): Figure;
}

const RETRACEMENTS = [0, 23.6, 38.2, 50, 61.8, 78.6, 100];
const LABEL_LIFT = 7;
const HANDLE_CLEARANCE = 13;
/** From a text's anchor to its middle. It goes under the anchor where there is less headroom. */
const TEXT = { lift: 18, headroom: 28 };
/** Both ends can share a bar once days are compressed. The shape still needs a body. */
const MIN_WIDTH = 12;

function sides(a: Point, b: Point): { left: number; right: number } {
  'worklet';
  const half = Math.max(MIN_WIDTH, Math.abs(a.x - b.x)) / 2;
  return { left: (a.x + b.x) / 2 - half, right: (a.x + b.x) / 2 + half };
}

/** Left of the levels, where they hide none of the move. At the plot's edge they step off their lines and clear of the handles. */
function levelLabels(
  levels: { from: Point; text: string }[],
  sheet: Sheet,
): Figure['labels'] {
  'worklet';
  const heights = levels.map(level => level.from.y);
  const beside = levels[0].from.x - LABEL_LIFT;
  const x = Math.max(beside, sheet.widthOf(levels[1].text));
  const offLine = (y: number): number => {
    if (y === Math.max(...heights)) {
      return y + HANDLE_CLEARANCE;
    }
    return y - (y === Math.min(...heights) ? HANDLE_CLEARANCE : LABEL_LIFT);
  };
  return levels.map(({ from: { y }, text }) => ({
    x,
    y: x > beside ? offLine(y) : y,
    text,
    align: 1,
  }));
}

export const TOOLS = {
  trend: {
    name: 'Trend line',
    icon: 'vector-line',
    hint: 'Drag from start to end, or tap each',
    ends: 2,
    figure([from, to]): Figure {
      'worklet';
      return { lines: [{ from, to, brush: 'pen' }] };
    },
  },
  horizontal: {
    name: 'Horizontal line',
    icon: 'minus',
    hint: 'Touch the price to mark',
    ends: 1,
    figure([at], sheet): Figure {
      'worklet';
      const from = { x: 0, y: at.y };
      const to = { x: sheet.width, y: at.y };
      return { lines: [{ from, to, brush: 'pen' }], tagged: at };
    },
  },
  fibonacci: {
    name: 'Fibonacci retracement',
    icon: 'format-line-spacing',
    hint: 'Drag over the move, or tap its ends',
    ends: 2,
    figure([from, to], sheet): Figure {
      'worklet';
      const { left, right } = sides(from, to);
      const levels = RETRACEMENTS.map(percent => {
        const price = to.price + ((from.price - to.price) * percent) / 100;
        const y = sheet.yOfPrice(price);
        const text = `${percent}%  ${sheet.priceLabel(price)}`;
        return {
          from: { x: left, y },
          to: { x: right, y },
          brush: 'rule' as const,
          text,
        };
      });
      const inView = right > 0 && left < sheet.width;
      return {
        lines: [...levels, { from, to, brush: 'dashed' }],
        shades: [{ from: levels[2].from, to: levels[4].to }],
        labels: inView ? levelLabels(levels, sheet) : [],
      };
    },
  },
  rectangle: {
    name: 'Rectangle',
    icon: 'rectangle-outline',
    hint: 'Drag corner to corner, or tap each',
    ends: 2,
    figure([from, to]): Figure {
      'worklet';
      const { left, right } = sides(from, to);
      const corners = [
        { x: left, y: from.y },
        { x: right, y: from.y },
        { x: right, y: to.y },
        { x: left, y: to.y },
      ];
      return {
        shades: [{ from: corners[0], to: corners[2] }],
        lines: corners.map((corner, index) => ({
          from: corner,
          to: corners[(index + 1) % corners.length],
          brush: 'pen',
        })),
      };
    },
  },
  text: {
    name: 'Text',
    icon: 'format-text',
    hint: 'Touch where the text goes',
    ends: 1,
    figure([at], sheet): Figure {
      'worklet';
      const text = sheet.text || 'Text';
      return {
        labels: [
          {
            x: at.x,
            y: at.y + (at.y < TEXT.headroom ? TEXT.lift : -TEXT.lift),
            text,
            align: 0.5,
            framed: true,
          },
        ],
      };
    },
  },
} as const satisfies Record<ToolId, Tool>;
