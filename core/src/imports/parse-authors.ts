import { parseList } from '../exports/escape-cell';
import { MAX_AUTHOR_COUNT, MAX_AUTHOR_LENGTH } from '../limits';
import { truncateText } from '../text/truncate-text';
import { splitList } from './cell-text';

const NAME_SUFFIX = /^(Jr|Sr|II|III|IV|Ph\.?D|M\.?D)\.?$/;
const TRAILING_ROLE = / \(([^()]+)\)$/;
const TRAILING_INITIAL = / [A-Z]\.?$/;
const LEADING_PARTICLE = /^(?:da|de|del|di|du|la|le|st\.?|van|von) /i;
const NAME_SEPARATOR = /[;/|]| & | and /;

/** Splits at commas, except before a suffix: "King, Jr." is one part. */
function splitAtCommas(text: string): string[] {
  const parts: string[] = [];
  for (const part of splitList(text, ',')) {
    const name = NAME_SUFFIX.test(part) ? parts.pop() : undefined;
    parts.push(name === undefined ? part : `${name} ${part}`);
  }
  return parts;
}

/** Drops contributors such as "A. Name (Narrator)", unless nobody is left. */
function selectWriters(names: string[]): string[] {
  const writers = names.filter((name) => {
    const role = TRAILING_ROLE.exec(name)?.[1];
    return role === undefined || /author|writer/i.test(role);
  });
  return (writers.length > 0 ? writers : names).map((name) =>
    name.replace(TRAILING_ROLE, ''),
  );
}

function moveSurnameLast(text: string): string {
  const [surname = '', ...otherParts] = splitList(text, ',');
  const givenNames = otherParts.filter((part) => !NAME_SUFFIX.test(part));
  const suffixes = otherParts.filter((part) => NAME_SUFFIX.test(part));
  return [...givenNames, surname, ...suffixes].join(' ');
}

/** Tells "Le Guin, Ursula K." from "Terry Pratchett, Neil Gaiman". */
function isSurnameFirst(text: string): boolean {
  const parts = splitAtCommas(text);
  return (
    parts.length === 2 &&
    !TRAILING_ROLE.test(text) &&
    parts.some((part) => !part.includes(' ') || TRAILING_INITIAL.test(part))
  );
}

/** Whether a surname-first text could also be two names: "ONE, Yusuke Murata". */
function couldBeNameList(text: string): boolean {
  const parts = splitAtCommas(text);
  return (
    parts.some((part) => part.includes(' ')) &&
    !parts.some((part) => TRAILING_INITIAL.test(part)) &&
    !LEADING_PARTICLE.test(text)
  );
}

function parseFreeText(
  text: string,
  isOneName: (item: string) => boolean,
): string[] {
  const names = splitList(text, NAME_SEPARATOR).flatMap((item) =>
    isOneName(item) ? [moveSurnameLast(item)] : splitAtCommas(item),
  );
  return selectWriters(names);
}

const PARSERS_BY_STYLE = {
  single: (text) => [text],
  'surname-first': (text) => [moveSurnameLast(text)],
  'comma-list': (text) => selectWriters(splitAtCommas(text)),
  'semicolon-list': (text) => parseList(text, ';'),
  'free-text': (text) => parseFreeText(text, isSurnameFirst),
  'given-name-first': (text) =>
    parseFreeText(
      text,
      (item) => isSurnameFirst(item) && !couldBeNameList(item),
    ),
} satisfies Record<string, (text: string) => string[]>;

export type AuthorStyle = keyof typeof PARSERS_BY_STYLE;

/** Decides once for a sheet's author `cells` whether its names are "Surname, Given". */
export function inferAuthorStyle(cells: string[]): AuthorStyle {
  const surnameFirstCount = cells.filter(isSurnameFirst).length;
  const givenNameFirstCount = cells.filter(
    (cell) => cell.includes(' ') && !cell.includes(','),
  ).length;
  return givenNameFirstCount > surnameFirstCount
    ? 'given-name-first'
    : 'free-text';
}

/** Returns the writers in a cell as "Given Surname", within the book limits. */
export function parseAuthors(text: string, style: AuthorStyle): string[] {
  return PARSERS_BY_STYLE[style](text)
    .filter((name) => name !== '')
    .slice(0, MAX_AUTHOR_COUNT)
    .map((name) => truncateText(name, MAX_AUTHOR_LENGTH));
}
