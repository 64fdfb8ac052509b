import {
  COVER_PALETTES,
  DARK_PALETTES,
  LIGHT_PALETTES,
  RICH_PALETTES,
  type CoverPalette,
} from './cover-palettes';
import type { CoverTheme } from './emblems/emblem';

const THEMES_BY_GENRE: Record<string, CoverTheme> = {
  childrens: 'children',
  'crime-and-thrillers': 'crime',
  fantasy: 'fantasy',
  'historical-fiction': 'history',
  'history-and-society': 'ideas',
  horror: 'horror',
  'ideas-and-self-help': 'ideas',
  romance: 'romance',
  'science-and-nature': 'nature',
  'science-fiction': 'space',
};

const SOMBRE_PALETTES = [...DARK_PALETTES, ...RICH_PALETTES];
const BRIGHT_PALETTES = [...LIGHT_PALETTES, ...RICH_PALETTES.slice(-5)];

const PALETTES_BY_THEME: Partial<Record<CoverTheme, CoverPalette[]>> = {
  children: BRIGHT_PALETTES,
  crime: SOMBRE_PALETTES,
  fantasy: SOMBRE_PALETTES,
  horror: DARK_PALETTES,
  romance: BRIGHT_PALETTES,
  space: SOMBRE_PALETTES,
};

export function getGenreTheme(genre: string | null | undefined): CoverTheme {
  return THEMES_BY_GENRE[genre ?? ''] ?? 'general';
}

export function listThemePalettes(theme: CoverTheme): CoverPalette[] {
  return PALETTES_BY_THEME[theme] ?? COVER_PALETTES;
}
