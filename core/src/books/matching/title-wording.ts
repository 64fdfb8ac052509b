import { foldText } from '../search-tokens';
import { NUMBERING, NUMBERING_TOTAL, replaceNumberWords } from './numbers';
import { isInsertion } from './parse-notes';
import { FORMAT_NOTE, VOLUME_LABEL } from './title-vocabulary';

export interface TitleParts {
  title: string;
  series: string | null;
  seriesNumber: number | null;
}

/**
 * A trailing "(Discworld, #8; City Watch, #1)" or "(The Expanse Book 2)". A range
 * or a part names another book, and an unlabelled number may end a remark.
 */
const SERIES_SUFFIX =
  /\(([^()#;]+?)(?:,? ?# ?|,? (?:book|vol\.?|volume) )(\d{1,3}(?:\.\d{1,2})?)(?: ?;[^()]*)? ?\)$/i;
/** "volume 2", "6", "part 1 of 2" or "第二部", with no other text. */
const VOLUME_NOTE = new RegExp(
  `^(?:${VOLUME_LABEL}?${NUMBERING}${NUMBERING_TOTAL}|[第제].{1,3}[巻卷册冊部권부]|[上中下])$`,
);
/** "dune, #1-3" or "a song of ice and fire, #3: part 1 of 2". */
const NUMBERED_SERIES_NOTE = new RegExp(
  `# ?${NUMBERING}(?:[:,]? part ${NUMBERING}${NUMBERING_TOTAL})?$`,
);
const YEAR_RANGE_NOTE = /^\d{4} ?[-–] ?\d{2,4}$/;
const OPENING_BRACKETS = '([【（';
const CLOSING_BRACKETS = ')]】）';

/** Splits "Glint (Plated Prisoner, #2)". Any other bracketed text stays in `title`. */
export function splitTitle(typedTitle: string): TitleParts {
  const text = typedTitle.trim();
  const match = SERIES_SUFFIX.exec(text);
  const title = text.slice(0, match?.index).trim();
  const series = match?.[1]?.trim();
  if (!match || !title || !series) {
    return { title: text, series: null, seriesNumber: null };
  }
  return { title, series, seriesNumber: Number(match[2]) };
}

/** The inverse of `splitTitle`. A series without a number is omitted. */
export function joinTitle({
  title,
  series,
  seriesNumber,
}: Pick<TitleParts, 'title'> & Partial<TitleParts>): string {
  return series && typeof seriesNumber === 'number'
    ? `${title} (${series}, #${seriesNumber})`
    : title;
}

/** Splits `title` around its outermost brackets. An unclosed one runs to the end. */
function splitAtBrackets(title: string): { text: string; offset: number }[] {
  const offsets = [0];
  let depth = 0;
  for (let index = 0; index < title.length; index += 1) {
    if (OPENING_BRACKETS.includes(title.charAt(index))) {
      depth += 1;
      if (depth === 1) {
        offsets.push(index);
      }
    } else if (CLOSING_BRACKETS.includes(title.charAt(index)) && depth > 0) {
      depth -= 1;
      if (depth === 0) {
        offsets.push(index + 1);
      }
    }
  }
  return offsets.map((offset, index) => ({
    text: title.slice(offset, offsets[index + 1]),
    offset,
  }));
}

function isRemark(title: string, text: string, offset: number): boolean {
  return (
    text.length > 1 &&
    OPENING_BRACKETS.includes(text.charAt(0)) &&
    !isInsertion(title, text, offset) &&
    !isIdentifyingNote(text)
  );
}

/**
 * Returns the wording that other members may see. Bracketed remarks are removed;
 * a volume, a numbered series, years, a format and brackets inside the title stay.
 */
export function toPublicTitle(title: string): string {
  const publicTitle = splitAtBrackets(title)
    .map(({ text, offset }) => (isRemark(title, text, offset) ? ' ' : text))
    .join('')
    .replace(/\s{2,}(?=[,:;.])/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  // A title such as "[untitled]" is entirely in brackets.
  return publicTitle || title;
}

function isIdentifyingNote(bracketedNote: string): boolean {
  const note = replaceNumberWords(foldText(bracketedNote.slice(1, -1))).trim();
  return [VOLUME_NOTE, NUMBERED_SERIES_NOTE, YEAR_RANGE_NOTE, FORMAT_NOTE].some(
    (pattern) => pattern.test(note),
  );
}
