import { selectByHash } from '../../select-by-hash';
import { ANIMAL_EMBLEMS } from './animals';
import type { CoverTheme, Emblem } from './emblem';
import { NATURE_EMBLEMS } from './nature';
import { OBJECT_EMBLEMS } from './objects';
import { PLACE_EMBLEMS } from './places';

const EMBLEMS = [
  ...ANIMAL_EMBLEMS,
  ...NATURE_EMBLEMS,
  ...OBJECT_EMBLEMS,
  ...PLACE_EMBLEMS,
];
const EMBLEMS_BY_KEYWORD = new Map(
  EMBLEMS.flatMap((emblem) => {
    const [, keywords] = emblem;
    return keywords.split(' ').map((keyword) => [keyword, emblem] as const);
  }),
);
/** Each icon of the set is a single `<path>`. */
const PATH_DATA = / d="([^"]+)"/;

function getPathData([icon]: Emblem): string {
  return PATH_DATA.exec(icon.body)?.[1] ?? '';
}

/** The path for the last of `titleWords` that has an emblem, in the singular or plural. */
export function findTitleEmblem(titleWords: string[]): string | null {
  const emblem = titleWords
    .map(
      (word) =>
        EMBLEMS_BY_KEYWORD.get(word) ??
        EMBLEMS_BY_KEYWORD.get(word.replace(/s$/, '')),
    )
    .filter((candidate) => candidate !== undefined)
    .at(-1);
  return emblem ? getPathData(emblem) : null;
}

export function selectThemeEmblem(theme: CoverTheme, key: string): string {
  const candidates = EMBLEMS.filter(([, , themes]) => themes.includes(theme));
  return getPathData(selectByHash(candidates, key));
}
