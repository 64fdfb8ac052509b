import { MAX_AUTHOR_COUNT, MAX_AUTHOR_LENGTH } from '../limits';
import { truncateText } from '../text/truncate-text';
import { splitList } from './cell-text';

const NAME_SUFFIX = /^(Jr|Sr|II|III|IV|Ph\.?D|M\.?D)\.?$/;
const TRAILING_ROLE = / \(([^()]+)\)$/;
const TRAILING_INITIAL = / [A-Z]\.?$/;
const NAME_SEPARATOR = /[;/]| & | and /;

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

function parseFreeText(text: string): string[] {
  const names = splitList(text, NAME_SEPARATOR).flatMap((item) =>
    isSurnameFirst(item) ? [moveSurnameLast(item)] : splitAtCommas(item),
  );
  return selectWriters(names);
}

const PARSERS_BY_STYLE = {
  single: (text) => [text],
  'surname-first': (text) => [moveSurnameLast(text)],
  'comma-list': (text) => selectWriters(splitAtCommas(text)),
  'semicolon-list': (text) => splitList(text, ';'),
  'free-text': parseFreeText,
} satisfies Record<string, (text: string) => string[]>;

export type AuthorStyle = keyof typeof PARSERS_BY_STYLE;

/** Returns the writers in a cell as "Given Surname", within the book limits. */
export function parseAuthors(text: string, style: AuthorStyle): string[] {
  return PARSERS_BY_STYLE[style](text)
    .filter((name) => name !== '')
    .slice(0, MAX_AUTHOR_COUNT)
    .map((name) => truncateText(name, MAX_AUTHOR_LENGTH));
}
