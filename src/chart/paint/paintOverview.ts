import type { SkCanvas, SkPath } from '@shopify/react-native-skia';
import type { Stage } from '../engine/state';
import type { Size } from '../view/layout';
import type { Span } from '../view/overview';
import { monthOf } from '../view/timeline';
import { clamp } from '../view/viewport';
import { tint } from './colors';
import { buildPath } from './recording';
import { paintOf } from './studio';
import { LINE_HEIGHT, paintPlate, textWidth, write } from './text';

const POINTS_PER_SAMPLE = 2;
const INSET = 5;
const LINE_INSET = 9;
const GRIP = { width: 3, height: 14 };
const OPACITY = { history: 0.14, window: 0.2, plate: 0.85 };

/** The closes across the span, on a log scale so that old decades keep their shape. */
function skylineOf(stage: Stage, span: Span, size: Size): SkPath {
  'worklet';
  const { close } = stage.scene.series;
  const steps = clamp(
    span.length - 1,
    1,
    Math.round(size.width / POINTS_PER_SAMPLE),
  );
  const levels = Array.from({ length: steps + 1 }, (_, step) =>
    Math.log(
      close[
        clamp(
          span.start + Math.round((step / steps) * (span.length - 1)),
          0,
          close.length - 1,
        )
      ],
    ),
  );
  const low = Math.min(...levels);
  const range = Math.max(...levels) - low;
  return buildPath(stage.studio.graphics, builder => {
    // The sides and foot lie outside the strip, so one path serves as both line and fill.
    builder.moveTo(-INSET, size.height + INSET);
    levels.forEach((level, step) => {
      const share = range > 0 ? (level - low) / range : 0.5;
      const x = -1 + (step / steps) * (size.width + 2);
      builder.lineTo(
        x,
        LINE_INSET + (1 - share) * (size.height - 2 * LINE_INSET),
      );
    });
    builder.lineTo(size.width + INSET, size.height + INSET);
  });
}

export function paintOverview(
  canvas: SkCanvas,
  stage: Stage,
  size: Size,
  span: Span,
  window: { x: number; width: number },
): void {
  'worklet';
  const { studio, scene } = stage;
  const { colors } = scene.theme;
  const key = [span.start, span.length, size.width, size.height].join();
  if (stage.skyline?.key !== key) {
    stage.skyline?.path.dispose();
    stage.skyline = { key, path: skylineOf(stage, span, size) };
  }
  const track = {
    x: 0,
    y: INSET,
    width: size.width,
    height: size.height - 2 * INSET,
  };
  canvas.clipRect(track, studio.graphics.ClipOp.Intersect, false);
  canvas.drawPath(
    stage.skyline.path,
    paintOf(studio, 'block', tint(colors.outline, OPACITY.history)),
  );
  canvas.drawPath(
    stage.skyline.path,
    paintOf(studio, 'pencil', colors.outline),
  );

  const firstDay =
    scene.series.day[clamp(span.start, 0, scene.series.day.length - 1)];
  const year = String(Math.floor(monthOf(firstDay) / 12));
  const width = textWidth(studio, year) + 2 * INSET;
  if (window.x >= width) {
    // The year goes in the corner that the line does not start from.
    const { close } = scene.series;
    const fell = close[0] > close[close.length - 1];
    const y = fell ? size.height - INSET - LINE_HEIGHT : INSET;
    paintPlate(
      canvas,
      studio,
      { x: 0, y, width, height: LINE_HEIGHT },
      tint(colors.surface, OPACITY.plate),
    );
    write(
      canvas,
      studio,
      year,
      INSET,
      y + LINE_HEIGHT / 2,
      colors.secondaryText,
    );
  }

  paintPlate(
    canvas,
    studio,
    { ...track, ...window },
    tint(colors.accent, OPACITY.window),
  );
  [window.x, window.x + window.width - GRIP.width].forEach(x =>
    paintPlate(
      canvas,
      studio,
      { ...GRIP, x, y: (size.height - GRIP.height) / 2 },
      colors.accent,
    ),
  );
}
