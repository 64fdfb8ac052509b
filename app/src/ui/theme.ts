import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const LIGHT_COLORS = {
  background: '#FAF6EE',
  surface: '#FFFDF8',
  surfaceMuted: '#F0E9DB',
  border: '#DDD3BF',
  /** Outlines of controls, which need a contrast of 3:1. */
  outline: '#948A76',
  text: '#241F18',
  textMuted: '#665D4F',
  pile: '#24655F',
  shelf: '#8C4429',
  gold: '#9A7416',
  danger: '#A8271F',
  backdrop: 'rgba(36, 31, 24, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#17140F',
  surface: '#221E17',
  surfaceMuted: '#2D281F',
  border: '#3E372B',
  outline: '#7A705D',
  text: '#F2EADB',
  textMuted: '#B3A892',
  pile: '#7CC4B9',
  shelf: '#E39C78',
  gold: '#E3BE5A',
  danger: '#F29086',
  backdrop: 'rgba(0, 0, 0, 0.66)',
};

export const FONTS = {
  serif: 'Literata_400Regular',
  serifItalic: 'Literata_400Regular_Italic',
  serifBold: 'Literata_600SemiBold',
} as const;

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;
export const RADIUS = { field: 12, sheet: 24, pill: 999 } as const;
export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 480;
/** The `windowSize` of a long FlatList, in viewports. Its default mounts 21. */
export const LIST_WINDOW_SIZE = 5;
/** The 200% that WCAG requires. iOS would otherwise scale text to 357%. */
export const MAX_TEXT_SCALE = 2;

/**
 * Only the root subscribes to the system's scheme. With a subscription in each
 * component, one that misses a change leaves the two schemes mixed.
 */
export const IsDarkModeContext = createContext(false);

export function useIsDarkMode(): boolean {
  return useContext(IsDarkModeContext);
}

export function useColors(): Colors {
  return useIsDarkMode() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet for each colour scheme, and returns a hook that picks one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDarkMode() ? darkStyles : lightStyles;
  };
}
