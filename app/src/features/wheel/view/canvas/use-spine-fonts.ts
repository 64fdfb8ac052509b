import { loadData, Skia, type SkFont } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { FONT_ASSETS } from '../../../../ui/font-assets';
import { FONTS } from '../../../../ui/theme';
import type { LinePainter } from '../../share-card/card-text';
import { createLinePainter } from '../../share-card/line-painter';

/** Large, so that hinted glyph advances stay accurate when scaled down. */
const REFERENCE_FONT_SIZE = 64;

export interface SpineFonts {
  font: SkFont;
  /** Slower than `font`, so it draws only the scripts that `font` lacks. */
  paintLine: LinePainter;
}

let cachedFonts: SpineFonts | null = null;

async function loadSpineFonts(): Promise<SpineFonts | null> {
  if (cachedFonts) {
    return cachedFonts;
  }
  const [typeface, paintLine] = await Promise.all([
    loadData(FONT_ASSETS[FONTS.serifBold], (data) =>
      Skia.Typeface.MakeFreeTypeFaceFromData(data),
    ),
    createLinePainter(),
  ]);
  cachedFonts = typeface && {
    font: Skia.Font(typeface, REFERENCE_FONT_SIZE),
    paintLine,
  };
  return cachedFonts;
}

/** Unlike Skia's `useFont`, loads once for all wheels and handles a failed load. */
export function useSpineFonts(): SpineFonts | null {
  const [fonts, setFonts] = useState(cachedFonts);
  useEffect(() => {
    // After a failure the spines have no titles, and the next mount retries.
    loadSpineFonts().then(setFonts, () => setFonts(null));
  }, []);
  return fonts;
}
