import { normalizeNumbering, NUMBERING, NUMBERING_TOTAL } from './numbers';
import { type Phrase, toPhrase, toSeriesName } from './phrase';
import { EDITION_NOTE, NAMED_VOLUME, VOLUME_LABEL } from './title-vocabulary';

export interface Series extends Phrase {
  /** A number, or a range such as "1-3". */
  position: string;
}

/** What the bracketed notes of a title say. */
export interface TitleNotes {
  volumes: string[];
  series: Series | null;
  /** The keys of the unrecognized notes, such as a span of years or a part's name. */
  remarks: string;
}

export const BRACKETED_NOTE = /[([【（][^()[\]【】（）]*[)\]】）]/g;
const WORD_END = /\p{L} ?$/u;
const WORD_START = /^ ?\p{L}/u;
const VOLUME_START = new RegExp(`^ ?${VOLUME_LABEL}`, 'i');
/** "volume 2", "7", "1/2" or "#1-3". */
const VOLUME_NOTE = new RegExp(
  `^${VOLUME_LABEL}?(${NUMBERING})${NUMBERING_TOTAL}(?:$|[,:])`,
);
/** The part in "a song of ice and fire, #3: part 1 of 2". */
const PART_IN_NOTE = new RegExp(`\\bpart (${NUMBERING})`);
/** The number in "2. cilt", but not in "volume 4a". */
const NUMBER_IN_NOTE = /\b\d+\b/;
/** "discworld, #8; city watch #1", "the expanse book 2" or "bladesmith, 1". */
const SERIES_NOTE = new RegExp(
  `^(.+?),? ?(?:# ?(${NUMBERING})| ${VOLUME_LABEL}?(${NUMBERING})$)`,
);

/**
 * Whether the bracketed `note` at `offset` is a part of `title` itself, as in
 * "The (Former) Teaser" and "(Un)arranged", and not a remark about it.
 */
export function isInsertion(
  title: string,
  note: string,
  offset: number,
): boolean {
  const followingText = title.slice(offset + note.length);
  return (
    WORD_START.test(followingText) &&
    !VOLUME_START.test(followingText) &&
    (!followingText.startsWith(' ') || WORD_END.test(title.slice(0, offset)))
  );
}

export function parseNotes(notes: string[]): TitleNotes {
  const result: TitleNotes = { volumes: [], series: null, remarks: '' };
  for (const note of notes) {
    const numbering = VOLUME_NOTE.exec(note)?.[1];
    const part = PART_IN_NOTE.exec(note)?.[1];
    const series = parseSeries(note);
    if (numbering !== undefined) {
      result.volumes.push(normalizeNumbering(numbering));
    } else if (series) {
      result.series ??= series;
    } else if (NAMED_VOLUME.test(note)) {
      result.volumes.push(NUMBER_IN_NOTE.exec(note)?.[0] ?? note);
    } else if (!EDITION_NOTE.test(note)) {
      result.remarks += toPhrase(note).key;
    }
    if (part !== undefined) {
      result.volumes.push(normalizeNumbering(part));
    }
  }
  return result;
}

function parseSeries(note: string): Series | null {
  const match = SERIES_NOTE.exec(note);
  if (!match) {
    return null;
  }
  const [, name = '', markedPosition, barePosition = ''] = match;
  const position = normalizeNumbering(markedPosition ?? barePosition);
  return { ...toSeriesName(toPhrase(name)), position };
}
