import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
} from '@shopify/react-native-skia';
import { FONTS } from '../../../ui/theme';
import {
  getLineBoxLeft,
  LINE_BOX_WIDTH,
  type LinePainter,
  type TextLine,
} from './card-text';

function rasterizeLine(line: TextLine): HTMLCanvasElement {
  const element = document.createElement('canvas');
  element.width = LINE_BOX_WIDTH;
  element.height = 2 * Math.ceil(line.fontSize);
  const context = element.getContext('2d');
  if (!context) {
    throw new Error('The browser provided no 2D canvas context.');
  }
  context.font = `${line.fontSize}px ${line.fontFamily}, serif`;
  context.fillStyle = line.color;
  context.textAlign = line.align;
  context.textBaseline = 'middle';
  context.fillText(
    line.text,
    line.x - getLineBoxLeft(line),
    element.height / 2,
  );
  return element;
}

function paintLine(canvas: SkCanvas, line: TextLine): void {
  const image = Skia.Image.MakeImageFromNativeBuffer(rasterizeLine(line));
  const top = line.centerY - image.height() / 2;
  canvas.drawImageOptions(
    image,
    getLineBoxLeft(line),
    top,
    FilterMode.Linear,
    MipmapMode.None,
  );
  image.dispose();
}

/** Skia has no system fonts on the web, so the browser draws the glyphs. */
export async function createLinePainter(): Promise<LinePainter> {
  await Promise.allSettled(
    Object.values(FONTS).map((family) => document.fonts.load(`1em ${family}`)),
  );
  return paintLine;
}
