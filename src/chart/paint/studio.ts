import type * as SkiaModule from '@shopify/react-native-skia';
import type {
  SkFont,
  SkPaint,
  SkPicture,
  SkPictureRecorder,
  SkTypeface,
} from '@shopify/react-native-skia';
import { LABEL_SIZE } from '../view/layout';

/** The parts of Skia that painting uses. They are handed in, so that Node can paint too. */
export type Graphics = Pick<
  typeof SkiaModule,
  | 'Skia'
  | 'ClipOp'
  | 'PaintStyle'
  | 'StrokeCap'
  | 'TileMode'
  | 'BlendMode'
  | 'VertexMode'
>;

interface BrushSpec {
  smooth: boolean;
  /** A fill when absent. `thin` is a whole number of device pixels, and 0 is exactly one. */
  width?: number | 'thin';
  round?: boolean;
  dashes?: number[];
}

/** What is not smoothed lands on whole device pixels. */
const BRUSHES = {
  block: { smooth: false },
  fill: { smooth: true },
  rule: { smooth: false, width: 'thin' },
  dotted: { smooth: false, width: 'thin', dashes: [2, 2] },
  dashed: { smooth: false, width: 'thin', dashes: [4, 3] },
  hairline: { smooth: true, width: 0 },
  dot: { smooth: false, width: 1, round: true },
  pencil: { smooth: true, width: 'thin' },
  pen: { smooth: true, width: 1.5 },
} satisfies Record<string, BrushSpec>;

export type Brush = keyof typeof BRUSHES;

const THIN_POINTS = 0.7;

/** The Skia objects that outlive a frame. */
export interface Studio {
  graphics: Graphics;
  pixelRatio: number;
  font: SkFont;
  paints: Partial<Record<Brush, Record<string, SkPaint>>>;
  advances: Record<string, number>;
  /** Those not recording just now. */
  recorders: SkPictureRecorder[];
  pictures: Record<string, { key: string; picture: SkPicture }>;
}

export function openStudio(
  graphics: Graphics,
  typeface: SkTypeface,
  pixelRatio: number,
): Studio {
  'worklet';
  const font = graphics.Skia.Font(typeface, LABEL_SIZE);
  font.setSubpixel(true);
  font.setLinearMetrics(true);
  return {
    graphics,
    pixelRatio,
    font,
    paints: {},
    advances: {},
    recorders: [],
    pictures: {},
  };
}

export function closeStudio(studio: Studio): void {
  'worklet';
  studio.font.dispose();
  studio.recorders.forEach(recorder => recorder.dispose());
  Object.values(studio.pictures).forEach(kept => kept.picture.dispose());
  Object.values(studio.paints).forEach(byColor =>
    Object.values(byColor).forEach(paint => paint.dispose()),
  );
}

function mixPaint(studio: Studio, spec: BrushSpec, color: string): SkPaint {
  'worklet';
  const { graphics, pixelRatio } = studio;
  const paint = graphics.Skia.Paint();
  paint.setColor(graphics.Skia.Color(color));
  paint.setAntiAlias(spec.smooth);
  if (spec.width !== undefined) {
    const thin = Math.max(1, Math.round(THIN_POINTS * pixelRatio)) / pixelRatio;
    paint.setStyle(graphics.PaintStyle.Stroke);
    paint.setStrokeWidth(spec.width === 'thin' ? thin : spec.width);
  }
  if (spec.round) {
    paint.setStrokeCap(graphics.StrokeCap.Round);
  }
  if (spec.dashes) {
    const dashes = graphics.Skia.PathEffect.MakeDash(spec.dashes, 0);
    paint.setPathEffect(dashes);
    dashes.dispose();
  }
  return paint;
}

export function paintOf(studio: Studio, brush: Brush, color: string): SkPaint {
  'worklet';
  const byColor = (studio.paints[brush] ??= {});
  return (byColor[color] ??= mixPaint(studio, BRUSHES[brush], color));
}
