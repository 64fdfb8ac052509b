import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { FONTS, MAX_TEXT_SCALE, useColors, type ColorName } from '../theme';

const variantStyles = StyleSheet.create({
  title: {
    fontFamily: FONTS.serifBold,
    fontSize: 30,
    lineHeight: 44,
    letterSpacing: -0.4,
  },
  heading: { fontFamily: FONTS.serifBold, fontSize: 22, lineHeight: 31 },
  /** A book's title or a member's name in a row. */
  name: { fontFamily: FONTS.serifBold, fontSize: 17, lineHeight: 24 },
  prose: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 26 },
  quote: { fontFamily: FONTS.serifItalic, fontSize: 16, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variantStyles;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? 1.4 : MAX_TEXT_SCALE}
      {...props}
      style={[
        variantStyles[variant],
        { color: colors[color], textAlign: align ?? 'left' },
        style,
      ]}
    />
  );
}
