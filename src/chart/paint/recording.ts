import type {
  SkCanvas,
  SkPath,
  SkPathBuilder,
  SkPicture,
} from '@shopify/react-native-skia';
import type { Graphics, Studio } from './studio';

/** Skia skips a picture whose bounds are out of sight, and its default bounds leave out negative places. */
const EVERYWHERE = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 };

export function recordPicture(
  studio: Studio,
  paint: (canvas: SkCanvas) => void,
): SkPicture {
  'worklet';
  const recorder =
    studio.recorders.pop() ?? studio.graphics.Skia.PictureRecorder();
  paint(recorder.beginRecording(EVERYWHERE));
  const picture = recorder.finishRecordingAsPicture();
  studio.recorders.push(recorder);
  return picture;
}

/** The picture kept under `name`. It is recorded again only when `key`, which stands for all that it shows, has changed. */
export function keptPicture(
  studio: Studio,
  name: string,
  key: string,
  paint: (canvas: SkCanvas) => void,
): SkPicture {
  'worklet';
  if (studio.pictures[name]?.key !== key) {
    studio.pictures[name]?.picture.dispose();
    studio.pictures[name] = { key, picture: recordPicture(studio, paint) };
  }
  return studio.pictures[name].picture;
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
