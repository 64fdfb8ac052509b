import { foldText, splitWords } from '../search-tokens';

interface GivenName {
  text: string;
  /** The output of `normalizeSpelling`, like the two keys of a surname. */
  key: string;
}

export interface AuthorName {
  words: string[];
  /** All words joined, so that "De Landa" equals "DeLanda". */
  compactName: string;
  firstName: GivenName;
  middleNames: GivenName[];
  surnameKey: string;
  /** Includes the particles, so that "Le Guin" equals "LeGuin". */
  fullSurnameKey: string;
}

/** Comparing two books is quadratic in both counts, which a client controls. */
const MAX_COMPARED_NAME_COUNT = 8;
const MAX_COMPARED_WORD_COUNT = 8;
/** Tim abbreviates Timothy, but Paul and Daniel are not Paula and Danielle. */
const MIN_OMITTED_LETTER_COUNT = 3;
const LIST_SEPARATOR = /[,;/&]| and /;
const BRACKETED_TEXT = /\([^()]*\)/g;
const CONTRIBUTOR_ROLE = /\((?:transl|narrat|illustr|introd|foreword|preface)/;
const ANONYMOUS_NAME = /^(?:anon\.?|unknown|author unknown|unknown author)$/;
const IGNORED_WORDS = new Set('the sir dr jr sr ii iii phd md'.split(' '));
const SURNAME_PARTICLES = new Set(
  'al da de del den der di du el la le mac mc st van von'.split(' '),
);

/** Parses the writers among `authors`. One string may hold a list of names. */
export function parseAuthorNames(authors: readonly string[]): AuthorName[] {
  const names = authors
    .map((author) => foldText(author).replace(ANONYMOUS_NAME, 'anonymous'))
    .flatMap(splitNameList);
  const writerNames = names.filter((name) => !CONTRIBUTOR_ROLE.test(name));
  return (writerNames.length > 0 ? writerNames : names)
    .slice(0, MAX_COMPARED_NAME_COUNT)
    .map(parseName);
}

export function hasCommonAuthor(
  left: readonly AuthorName[],
  right: readonly AuthorName[],
): boolean {
  return left.some((name) => right.some((other) => isSamePerson(name, other)));
}

/**
 * Whether `names` shares an author with `fullNames` only by a surname, an initial
 * or a short form, and so could also name somebody else.
 */
export function isVaguerThan(
  names: readonly AuthorName[],
  fullNames: readonly AuthorName[],
): boolean {
  const commonNames = names.flatMap((name) =>
    fullNames
      .filter((fullName) => isSamePerson(name, fullName))
      .map((fullName) => ({ name, fullName })),
  );
  return (
    commonNames.length > 0 &&
    commonNames.every(
      ({ name, fullName }) =>
        name.compactName !== fullName.compactName &&
        (name.words.length === 1 ||
          isAbbreviationOf(name.firstName.text, fullName.firstName.text)),
    )
  );
}

/** Splits "Ann Lee, Bo Park" in two, and reorders "Lee, Ann". */
function splitNameList(text: string): string[] {
  const parts = text
    .split(LIST_SEPARATOR)
    .filter((part) => toNameWords(part).length > 0);
  const [surname = '', givenNames = ''] = parts;
  const isSurnameFirst =
    parts.length === 2 &&
    text.includes(',') &&
    toNameWords(surname).length === 1 &&
    !CONTRIBUTOR_ROLE.test(text);
  if (isSurnameFirst) {
    return [`${givenNames} ${surname}`];
  }
  return parts.length > 0 ? parts : [text];
}

function toNameWords(name: string): string[] {
  return splitWords(name.replace(BRACKETED_TEXT, ' '))
    .filter((word) => !IGNORED_WORDS.has(word))
    .slice(0, MAX_COMPARED_WORD_COUNT);
}

function parseName(name: string): AuthorName {
  const [firstName = name, ...otherWords] = toNameWords(name);
  const words = [firstName, ...otherWords];
  let surnameIndex = words.length - 1;
  while (
    surnameIndex > 1 &&
    SURNAME_PARTICLES.has(words[surnameIndex - 1] ?? '')
  ) {
    surnameIndex -= 1;
  }
  return {
    words,
    compactName: words.join(''),
    firstName: toGivenName(firstName),
    middleNames: words.slice(1, surnameIndex).map(toGivenName),
    surnameKey: normalizeSpelling(words[words.length - 1] ?? ''),
    fullSurnameKey: normalizeSpelling(words.slice(surnameIndex).join('')),
  };
}

function toGivenName(text: string): GivenName {
  return { text, key: normalizeSpelling(text) };
}

/**
 * Unifies the letters that transliterations disagree on: Tsu and Tzu,
 * Dostoyevsky and Dostoevskij, Alexander and Aleksandr.
 */
function normalizeSpelling(word: string): string {
  return word
    .replace(/[jy]/g, 'i')
    .replace(/\Bi(?=[ei])/g, '')
    .replace(/er$/, 'r')
    .replaceAll('c', 'k')
    .replaceAll('x', 'ks')
    .replaceAll('w', 'v')
    .replaceAll('z', 's');
}

function isSamePerson(left: AuthorName, right: AuthorName): boolean {
  return (
    left.compactName === right.compactName ||
    isShortFormOf(left, right) ||
    isShortFormOf(right, left) ||
    ((left.surnameKey === right.surnameKey ||
      left.fullSurnameKey === right.fullSurnameKey) &&
      isSameGivenName(left.firstName, right.firstName) &&
      hasCompatibleMiddleNames(left.middleNames, right.middleNames))
  );
}

/** Ignores word order: "Liu Cixin" is "Cixin Liu", and "Seneca" is "Lucius Seneca". */
function isShortFormOf(shortName: AuthorName, fullName: AuthorName): boolean {
  return shortName.words.every((word) => fullName.words.includes(word));
}

function hasCompatibleMiddleNames(
  left: GivenName[],
  right: GivenName[],
): boolean {
  return (
    left.length === 0 ||
    right.length === 0 ||
    left.some((name) => right.some((other) => isSameGivenName(name, other)))
  );
}

function isSameGivenName(left: GivenName, right: GivenName): boolean {
  return (
    left.key === right.key ||
    isAbbreviationOf(left.text, right.text) ||
    isAbbreviationOf(right.text, left.text)
  );
}

function isAbbreviationOf(abbreviation: string, name: string): boolean {
  return (
    name.startsWith(abbreviation) &&
    (abbreviation.length === 1 ||
      name.length - abbreviation.length >= MIN_OMITTED_LETTER_COUNT)
  );
}
