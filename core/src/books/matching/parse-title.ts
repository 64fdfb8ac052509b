import { foldText } from '../search-tokens';
import {
  normalizeNumbering,
  NUMBERING,
  NUMBERING_TOTAL,
  replaceNumberWords,
} from './numbers';
import {
  BRACKETED_NOTE,
  isInsertion,
  parseNotes,
  type TitleNotes,
} from './parse-notes';
import { type Phrase, toPhrase } from './phrase';
import { parseSubtitle, type Subtitle } from './subtitles';
import {
  DERIVATIVE_FORMATS,
  EDITION_CLAUSE,
  GENRE_LABEL,
  TRAILING_ARTICLE,
  VOLUME_LABEL,
  VOLUME_UNITS,
} from './title-vocabulary';

export interface ParsedTitle extends Omit<TitleNotes, 'volumes'> {
  main: Phrase;
  subtitle: Subtitle | null;
  /** A number or a range. "Volume 2 (Part 1)" gives "2/1". */
  volume: string | null;
  /** A key of `VOLUME_UNITS`; empty for any other label or none. */
  volumeUnit: string;
  /** The keys of the bracketed words inside the title; see `isInsertion`. */
  insertions: string;
  /** The matching keys of `DERIVATIVE_FORMATS`, joined; empty for the work itself. */
  format: string;
}

interface TitleBody {
  main: string;
  subtitle: string;
  volumes: string[];
  volumeUnit: string;
}

/** Other semicolons separate the titles in an omnibus. */
const SUBTITLE_SEPARATOR =
  / ?(?:[:—]|--| [-–] |[,;](?= or\b)|;(?= an? )| (?=or,)) ?/g;
/** A series note written as a subtitle: ": book 1 of the expanse". */
const SERIES_SUBTITLE = /[:,] book (\d+) (?:of|in) ([a-z][^:([]*)/;
/** "akira, vol. 4". */
const LABELLED_VOLUME = `${VOLUME_LABEL}(${NUMBERING})${NUMBERING_TOTAL}`;
/** A number that ends a clause, as in "akira 4" but not "19 84" or "world war ii". */
const BARE_VOLUME = `(?<!\\d |world war )(${NUMBERING})\\.?(?=:|$)`;
const VOLUME = new RegExp(`[ ,.](?:${LABELLED_VOLUME}|${BARE_VOLUME})`);

/** Splits a title into the parts that decide which work it names. */
export function parseTitle(title: string): ParsedTitle {
  const text = normalizeTitle(title).replace(SERIES_SUBTITLE, ' ($2, #$1)');
  const noteMatches = [...text.matchAll(BRACKETED_NOTE)];
  const notes = parseNotes(
    noteMatches.map(([note]) => note.slice(1, -1).trim()),
  );
  const body = splitBody(
    (text.replace(BRACKETED_NOTE, '').trim() || text)
      .replace(SUBTITLE_SEPARATOR, ': ')
      .replace(TRAILING_ARTICLE, ''),
  );
  const volumes = new Set([...body.volumes, ...notes.volumes]);

  return {
    main: toPhrase(body.main),
    subtitle: parseSubtitle(body.subtitle),
    volume: volumes.size > 0 ? [...volumes].join('/') : null,
    volumeUnit: body.volumeUnit,
    series: notes.series,
    remarks: notes.remarks,
    insertions: noteMatches
      .filter((match) => isInsertion(text, match[0], match.index))
      .map(([note]) => toPhrase(note).key)
      .join(''),
    format: joinMatchingKeys(DERIVATIVE_FORMATS, text),
  };
}

function normalizeTitle(title: string): string {
  const text = foldText(title)
    .replaceAll('×', ' x ')
    .replace(/\s+/g, ' ')
    // Keeps C, C++ and C# apart once punctuation is dropped.
    .replaceAll('++', 'plusplus')
    .replace(/\b([a-z])#/g, '$1sharp')
    // British and American editions differ in "colour" and "color".
    .replace(/([a-z]{3})our/g, '$1or');
  // "catch-22" must split like "catch 22".
  return replaceNumberWords(text).replace(/([a-z]{3})-(?=\d)/g, '$1 ');
}

function splitBody(body: string): TitleBody {
  // All text before a volume number is the main title, since a spin-off or a
  // deluxe edition numbers its volumes separately.
  const volumeMatch = VOLUME.exec(body);
  if (volumeMatch) {
    const [volumeText, labelledNumbering, bareNumbering = ''] = volumeMatch;
    const remainder = body.slice(volumeMatch.index + volumeText.length);
    return {
      main: body.slice(0, volumeMatch.index),
      subtitle: removeEditionText(remainder),
      volumes: [
        normalizeNumbering(labelledNumbering ?? bareNumbering),
        ...splitBody(remainder).volumes,
      ],
      volumeUnit: joinMatchingKeys(VOLUME_UNITS, volumeText),
    };
  }
  const plainBody = removeEditionText(body);
  if (plainBody !== body) {
    return splitBody(plainBody);
  }
  const [main = '', ...subtitles] = body.split(':');
  return { main, subtitle: subtitles.join(':'), volumes: [], volumeUnit: '' };
}

function removeEditionText(text: string): string {
  return text.replace(EDITION_CLAUSE, '').replace(GENRE_LABEL, '');
}

function joinMatchingKeys(
  patterns: Record<string, RegExp>,
  text: string,
): string {
  return Object.entries(patterns)
    .filter(([, pattern]) => pattern.test(text))
    .map(([key]) => key)
    .join();
}
