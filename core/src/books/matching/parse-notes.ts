import { normalizeNumbering, NUMBERING, NUMBERING_TOTAL } from './numbers';
import { type Phrase, toPhrase } from './phrase';
import { NAMED_VOLUME, SERIES_WORDS, VOLUME_LABEL } from './title-vocabulary';

export interface Series extends Phrase {
  /** A number, or a range such as "1-3". */
  position: string;
}

/** What the bracketed notes of a title say. */
export interface TitleNotes {
  volumes: string[];
  series: Series | null;
  /** The other notes, such as an imprint or a span of years, but not an edition. */
  remarks: string;
}

/** "volume 2", "7", "1/2" or "#1-3". */
const VOLUME_NOTE = new RegExp(
  `^${VOLUME_LABEL}?(${NUMBERING})${NUMBERING_TOTAL}(?:$|[,:])`,
);
/** The part in "a song of ice and fire, #3: part 1 of 2". */
const PART_IN_NOTE = new RegExp(`\\bpart (${NUMBERING})`);
/** "discworld, #8; city watch #1", "the expanse book 2" or "bladesmith, 1". */
const SERIES_NOTE = new RegExp(
  `^(.+?),? ?(?:# ?(${NUMBERING})| ${VOLUME_LABEL}?(${NUMBERING})$)`,
);
const EDITION_NOTE = /\b(?:ed|edition|anniversary)\b/;

export function parseNotes(notes: string[]): TitleNotes {
  const result: TitleNotes = { volumes: [], series: null, remarks: '' };
  for (const note of notes) {
    const volume = parseVolume(note);
    const part = PART_IN_NOTE.exec(note)?.[1];
    const series = parseSeries(note);
    if (volume !== null) {
      result.volumes.push(volume);
    } else if (series) {
      result.series ??= series;
    } else if (!EDITION_NOTE.test(note)) {
      result.remarks += note;
    }
    if (part !== undefined) {
      result.volumes.push(normalizeNumbering(part));
    }
  }
  return result;
}

function parseVolume(note: string): string | null {
  const numbering = VOLUME_NOTE.exec(note)?.[1];
  if (numbering !== undefined) {
    return normalizeNumbering(numbering);
  }
  return NAMED_VOLUME.test(note) ? normalizeNumbering(note) || note : null;
}

function parseSeries(note: string): Series | null {
  const match = SERIES_NOTE.exec(note);
  if (!match) {
    return null;
  }
  const [, name = '', markedPosition, barePosition = ''] = match;
  const words = toPhrase(name).words.filter((word) => !SERIES_WORDS.has(word));
  const position = normalizeNumbering(markedPosition ?? barePosition);
  return { words, key: words.join(''), position };
}
