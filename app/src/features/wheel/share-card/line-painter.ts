import {
  loadData,
  Skia,
  TextAlign,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { FONT_ASSETS } from '../../../ui/font-assets';
import { getLineBoxLeft, LINE_BOX_WIDTH, type LinePainter } from './card-text';

async function loadFontProvider(): Promise<SkTypefaceFontProvider> {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [fontFamily, asset] of Object.entries(FONT_ASSETS)) {
    const typeface = await loadData(asset, (data) =>
      Skia.Typeface.MakeFreeTypeFaceFromData(data),
    );
    if (typeface) {
      provider.registerFont(typeface, fontFamily);
    }
  }
  return provider;
}

/** On iOS and Android, a Skia paragraph falls back to the system's fonts. */
export async function createLinePainter(): Promise<LinePainter> {
  const fontProvider = await loadFontProvider();
  return (canvas, line) => {
    const textAlign =
      line.align === 'center' ? TextAlign.Center : TextAlign.Left;
    const builder = Skia.ParagraphBuilder.Make(
      { textAlign, maxLines: 1 },
      fontProvider,
    );
    builder.pushStyle({
      color: Skia.Color(line.color),
      fontFamilies: [line.fontFamily],
      fontSize: line.fontSize,
    });
    builder.addText(line.text);
    const paragraph = builder.build();
    paragraph.layout(LINE_BOX_WIDTH);
    const top = line.centerY - paragraph.getHeight() / 2;
    paragraph.paint(canvas, getLineBoxLeft(line), top);
  };
}
