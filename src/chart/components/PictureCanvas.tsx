import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Size } from '../view/layout';

/** Fills its parent with the engine's newest picture. It renders once. */
export const PictureCanvas = memo(
  ({ picture }: { picture: SharedValue<SkPicture> }) => (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Picture picture={picture} />
    </Canvas>
  ),
);

/** An `onLayout` handler that skips the empty size of a screen that another covers. */
export function onSize(listener: (size: Size) => void) {
  return (event: LayoutChangeEvent): void => {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) {
      listener({ width, height });
    }
  };
}
