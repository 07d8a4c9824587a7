import type {
  SkCanvas,
  SkPath,
  SkPathBuilder,
  SkPicture,
} from '@shopify/react-native-skia';
import type { Graphics } from './studio';

/** Skia skips a picture whose bounds are out of sight, and its default bounds leave out negative places. */
const EVERYWHERE = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 };

export function recordPicture(
  graphics: Graphics,
  paint: (canvas: SkCanvas) => void,
): SkPicture {
  'worklet';
  const recorder = graphics.Skia.PictureRecorder();
  paint(recorder.beginRecording(EVERYWHERE));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

export function buildPath(
  graphics: Graphics,
  trace: (builder: SkPathBuilder) => void,
): SkPath {
  'worklet';
  const builder = graphics.Skia.PathBuilder.Make();
  trace(builder);
  const path = builder.detach();
  builder.dispose();
  return path;
}
