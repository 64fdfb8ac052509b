import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from '../theme';

export interface GlyphProps {
  size: number;
  color: string;
  strokeWidth: number;
}

/** Import each from `lucide-react-native/icons/<name>`: Metro bundles whole modules. */
export type IconGlyph = ComponentType<GlyphProps>;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({
  glyph: Glyph,
  size = 22,
  color = 'text',
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.75} />
    </View>
  );
}
