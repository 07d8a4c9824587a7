import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';

const FONTS: Record<string, string> = {
  'IBMPlexSans-Regular': require('../../assets/fonts/IBMPlexSans-Regular.ttf'),
  'IBMPlexSans-Medium': require('../../assets/fonts/IBMPlexSans-Medium.ttf'),
  'IBMPlexSans-SemiBold': require('../../assets/fonts/IBMPlexSans-SemiBold.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

export async function loadFonts(): Promise<void> {
  const faces = await Promise.all(
    Object.entries(FONTS).map(([family, url]) =>
      new FontFace(family, `url(${url})`).load(),
    ),
  );
  faces.forEach(face => document.fonts.add(face));
}

/** Loads what a phone has built in: the fonts and Skia. `import()` anything that uses Skia after this. */
export async function loadRuntime(): Promise<void> {
  await Promise.all([
    loadFonts(),
    LoadSkiaWeb({
      locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm'),
    }),
  ]);
}
