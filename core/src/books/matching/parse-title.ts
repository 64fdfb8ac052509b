import { foldText, splitWords } from '../search-tokens';
import { normalizeNumbering, replaceNumberWords } from './numbers';
import {
  ABBREVIATIONS,
  DERIVATIVE_FORMATS,
  EDITION_CLAUSE,
  EXPLANATORY_SUBTITLE,
  GENRE_LABEL,
  IGNORED_WORDS,
  LEADING_ARTICLES,
  SERIES_WORDS,
  TRAILING_ARTICLE,
  VOLUME_WORD,
} from './title-vocabulary';

export interface Phrase {
  /** Significant words, in order. */
  words: string[];
  /** `words` joined, so that spacing and hyphens do not matter. */
  key: string;
}

export interface Subtitle extends Phrase {
  /**
   * An `explanation` ("How Habits Work") varies between editions. A short `name`
   * ("Apprentice") identifies another book. A `description` can be either.
   */
  kind: 'explanation' | 'description' | 'name';
}

export interface Series extends Phrase {
  /** A number, or a range such as "1-3". */
  position: string;
}

export interface ParsedTitle {
  main: Phrase;
  subtitle: Subtitle | null;
  volume: string | null;
  series: Series | null;
  /** The matching keys of `DERIVATIVE_FORMATS`, joined; empty for the work itself. */
  format: string;
}

const MIN_DESCRIPTION_WORD_COUNT = 4;

const NUMERAL = '(?:\\d{1,3}(?:\\.\\d+)?|[ivx]{1,5})\\b';
const NUMBERING = `${NUMERAL}(?: ?(?:[-–&+]|and|to) ?#?${NUMERAL})*`;
const VOLUME_TOTAL = '(?:(?: of |/)\\d+)?';
const VOLUME_LABEL = `(?:${VOLUME_WORD}(?:\\.? |\\.|(?=\\d))#?|# ?)`;

const BRACKETED_NOTE = /[([【]([^()[\]【】]*)[)\]】]/g;
const SUBTITLE_SEPARATOR = / ?(?:[:;—]|--| [-–] |,(?= or\b)| (?=or,)) ?/g;
/** The contents of an omnibus: "clouds / wasps / birds". */
const TITLE_LIST = /[a-z] ?\/ ?[a-z]/;
const INDEFINITE_PHRASE = /^[: ]*an? /;
/** A number that ends a clause, as in "akira 4" but not "19 84" or "world war ii". */
const BARE_VOLUME = `(?<!\\d |world war )(${NUMBERING})\\.?(?=:|$)`;
/** "akira, vol. 4" or "akira 4". */
const VOLUME_IN_TITLE = new RegExp(
  `[ ,.](?:${VOLUME_LABEL}(${NUMBERING})${VOLUME_TOTAL}|${BARE_VOLUME})`,
);
/** "(volume 2)", "(7)" or "(series, #3, part 1 of 2)". */
const VOLUME_IN_NOTE = new RegExp(
  `(?:^${VOLUME_LABEL}|\\bpart )(${NUMBERING})${VOLUME_TOTAL}(?! [a-z])|^(\\d{1,3}|[ivx]+)${VOLUME_TOTAL}(?:\\.? ${VOLUME_WORD})?$`,
);
/** "(discworld, #8; city watch #1)", "(the expanse book 2)" or "(bladesmith, 1)". */
const SERIES_IN_NOTE = new RegExp(
  `^(.+?),? ?(?:# ?(${NUMBERING})| ${VOLUME_LABEL}?(${NUMBERING})$)`,
);

/** Splits a title into the parts that decide which work it names. */
export function parseTitle(title: string): ParsedTitle {
  const text = normalizeTitle(title);
  const notes = Array.from(text.matchAll(BRACKETED_NOTE), ([, note = '']) =>
    note.trim(),
  );
  const body = (text.replace(BRACKETED_NOTE, '').trim() || text)
    .replace(SUBTITLE_SEPARATOR, ': ')
    .replace(TRAILING_ARTICLE, '');
  const { main, subtitle, volume } = splitBody(body);

  return {
    main: toPhrase(main),
    subtitle: parseSubtitle(subtitle),
    volume: joinVolumes([volume, ...notes.map(parseNoteVolume)]),
    series: notes.map(parseSeries).find((series) => series !== null) ?? null,
    format: detectFormat(text),
  };
}

function normalizeTitle(title: string): string {
  const text = foldText(title)
    .replace(/\s+/g, ' ')
    .replaceAll('×', ' x ')
    // Keeps C, C++ and C# apart once punctuation is dropped.
    .replaceAll('++', 'plusplus')
    .replace(/\b([a-z])#/g, '$1sharp');
  return replaceNumberWords(text);
}

interface TitleBody {
  main: string;
  subtitle: string;
  volume: string | null;
}

function splitBody(body: string): TitleBody {
  // All text before a volume number is the main title, since a spin-off or a
  // deluxe edition numbers its volumes separately.
  const volumeMatch = VOLUME_IN_TITLE.exec(body);
  if (volumeMatch) {
    const remainder = body.slice(volumeMatch.index + volumeMatch[0].length);
    return {
      main: body.slice(0, volumeMatch.index),
      subtitle: removeEditionText(remainder),
      volume: normalizeNumbering(volumeMatch[1] ?? volumeMatch[2] ?? ''),
    };
  }
  const plainBody = removeEditionText(body);
  if (plainBody !== body) {
    return splitBody(plainBody);
  }
  const [main = '', ...subtitles] = body.split(':');
  return { main, subtitle: subtitles.join(':'), volume: null };
}

function removeEditionText(text: string): string {
  return text.replace(EDITION_CLAUSE, '').replace(GENRE_LABEL, '');
}

function toPhrase(text: string): Phrase {
  const words = splitWords(text)
    .filter(
      (word, index) =>
        !IGNORED_WORDS.has(word) &&
        !(index === 0 && LEADING_ARTICLES.has(word)),
    )
    .map((word) => ABBREVIATIONS.get(word) ?? word);
  // A title such as "?" or "The" has no significant word.
  return { words, key: words.join('') || text.trim() };
}

function parseSubtitle(text: string): Subtitle | null {
  const words = splitWords(text);
  return words.length > 0
    ? { ...toPhrase(text), kind: classifySubtitle(text, words) }
    : null;
}

function classifySubtitle(text: string, words: string[]): Subtitle['kind'] {
  if (TITLE_LIST.test(text)) {
    return 'name';
  }
  if (EXPLANATORY_SUBTITLE.test(words.join(' '))) {
    return 'explanation';
  }
  const isDescription =
    words.length >= MIN_DESCRIPTION_WORD_COUNT || INDEFINITE_PHRASE.test(text);
  return isDescription ? 'description' : 'name';
}

function parseNoteVolume(note: string): string | null {
  const match = VOLUME_IN_NOTE.exec(note);
  return match && normalizeNumbering(match[1] ?? match[2] ?? '');
}

/** "Volume 2 (Part 1)" gives "2/1". A repeated number counts once. */
function joinVolumes(volumes: (string | null)[]): string | null {
  return (
    [...new Set(volumes.filter((volume) => volume !== null))].join('/') || null
  );
}

function parseSeries(note: string): Series | null {
  const match = SERIES_IN_NOTE.exec(note);
  if (!match || VOLUME_IN_NOTE.exec(note)?.index === 0) {
    return null;
  }
  const words = toPhrase(match[1] ?? '').words.filter(
    (word) => !SERIES_WORDS.has(word),
  );
  const position = normalizeNumbering(match[2] ?? match[3] ?? '');
  return { words, key: words.join(''), position };
}

function detectFormat(text: string): string {
  return Object.entries(DERIVATIVE_FORMATS)
    .filter(([, pattern]) => pattern.test(text))
    .map(([format]) => format)
    .join();
}
