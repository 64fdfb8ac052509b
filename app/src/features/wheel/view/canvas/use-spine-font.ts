import { loadData, Skia, type SkFont } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { FONT_ASSETS } from '../../../../ui/font-assets';
import { FONTS } from '../../../../ui/theme';

/** Large, so that hinted glyph advances stay accurate when scaled down. */
const REFERENCE_FONT_SIZE = 100;

let cachedFont: SkFont | null = null;

async function loadSpineFont(): Promise<SkFont | null> {
  cachedFont ??= await loadData(FONT_ASSETS[FONTS.serifBold], (data) => {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    return typeface && Skia.Font(typeface, REFERENCE_FONT_SIZE);
  });
  return cachedFont;
}

/** Unlike Skia's `useFont`, loads once for all wheels and handles a failed load. */
export function useSpineFont(): SkFont | null {
  const [font, setFont] = useState(cachedFont);
  useEffect(() => {
    // After a failure the spines have no titles, and the next mount retries.
    loadSpineFont().then(setFont, () => setFont(null));
  }, []);
  return font;
}
