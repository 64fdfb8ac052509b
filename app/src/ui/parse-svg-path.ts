import { Skia, type SkPath } from '@shopify/react-native-skia';

export function parseSvgPath(pathData: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (!path) {
    throw new Error(`Invalid SVG path data: ${pathData}`);
  }
  return path;
}
