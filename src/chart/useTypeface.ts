import { loadData, Skia, type SkTypeface } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

/** Skia's own hook reads the file again for each chart, which delays its first frame. */
let loaded: SkTypeface | null = null;

async function loadTypeface(): Promise<SkTypeface | null> {
  loaded ??= await loadData(
    require('../../assets/fonts/IBMPlexSans-Regular.ttf'),
    data => Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  return loaded;
}

export function useTypeface(): SkTypeface | null {
  const [typeface, setTypeface] = useState(loaded);
  useEffect(() => {
    loadTypeface().then(setTypeface, error =>
      // Thrown from an update, it reaches the error boundary.
      setTypeface(() => {
        throw error;
      }),
    );
  }, []);
  return typeface;
}
