export type CoverTheme =
  | 'children'
  | 'crime'
  | 'fantasy'
  | 'general'
  | 'history'
  | 'horror'
  | 'ideas'
  | 'nature'
  | 'romance'
  | 'space';

/** The side of the square in which every emblem is drawn. */
export const EMBLEM_SIZE = 512;

export type Emblem = [
  icon: { body: string },
  /** Title words that select it, separated by spaces. */
  keywords: string,
  /** The themes that may use it for a title with no keyword. */
  themes: CoverTheme[],
];
