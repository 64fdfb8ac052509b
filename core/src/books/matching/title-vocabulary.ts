/**
 * The word lists of title parsing. Every pattern applies to folded text in
 * which number words are already digits.
 */

function joinAlternatives(...lines: string[]): string {
  return `(?:${lines.join('|')})`;
}

export const LEADING_ARTICLES = new Set(
  'a an el la los las le les il der die das het'.split(' '),
);

export const TRAILING_ARTICLE = new RegExp(
  `, ${joinAlternatives('the', ...LEADING_ARTICLES)} ?(?=:|$)`,
);

/** "The", and the conjunctions that "&" can replace. */
export const IGNORED_WORDS = new Set('the and et und ve'.split(' '));

export const ABBREVIATIONS = new Map([
  ['doctor', 'dr'],
  ['mister', 'mr'],
  ['mount', 'mt'],
  ['saint', 'st'],
  ['versus', 'vs'],
]);

/** Words that a series name may add to the title of its first book. */
export const SERIES_WORDS = new Set(
  'series saga trilogy duology quartet chronicles cycle'.split(' '),
);

const VOLUME_WORD = joinAlternatives(
  'vols?|volumes?|volumen|parts?|pt|parte|partie|books?|bk|no|issue',
  'season|episode|chapter|level|tome|tomo|tom|livre|libro|livro',
  'band|bd|teil|buch|deel|cilt|kitap|tap|том|книга|часть|الجزء|جلد',
);

/** The pattern of what precedes a volume number: "vol. ", "tome " or "#". */
export const VOLUME_LABEL = `(?:${VOLUME_WORD}(?:\\.? |\\.|(?=\\d))#?|# ?)`;

/** Comics number their issues, volumes and larger "books" separately. */
export const VOLUME_UNITS: Record<string, RegExp> = {
  issue: /^\W(?:#|issue)/,
  volume: /^\Wvol/,
  book: /^\Wbook/,
};

const NAMED_VOLUME_WORD = joinAlternatives(
  'vol\\.|volume|part|parte|partie|tome|tomo|teil|band|cilt',
  'том|книга|часть|الجزء|جلد',
);
const CJK_NUMERAL =
  '[\\d一二三四五六七八九十壹贰叁肆伍陆柒捌玖上中下前後상중하]';

/** A volume that `NUMBERING` cannot read: "segunda parte", "volume 4a", "第二部". */
export const NAMED_VOLUME = new RegExp(
  joinAlternatives(
    `(?:^| )${NAMED_VOLUME_WORD}(?: \\S+)?$`,
    `^[第제]?${CJK_NUMERAL}+[巻卷册冊部編권부]?$`,
  ),
);

/** A note that describes the edition, such as its imprint or its binding. */
export const EDITION_NOTE = new RegExp(
  `\\b${joinAlternatives(
    'ed|editions?|anniversary|annotated|illustrated|unabridged|translation',
    'classics?|library|series|books|press|penguin|vintage|oxford',
    'paperbacks?|hardcover|kindle|audiobook',
  )}\\b`,
);

const EDITION_ADJECTIVE = joinAlternatives(
  'anniversary|annotated|illustrated|revised|updated|expanded|unabridged',
  'deluxe|definitive|(?:movie|film|tv) tie-in',
);
const EDITION_QUALIFIER = joinAlternatives(
  EDITION_ADJECTIVE,
  "\\d+|the|a|an|and|&|fully|new|special|limited|collector'?s|international",
  "critical|original|restored|corrected|classic|centennial|author's preferred",
);
const EDITION_NOUN = '(?:edition|ed\\.|text|translation)';

/** A clause such as ", 30th anniversary edition" or ": annotated and illustrated". */
export const EDITION_CLAUSE = new RegExp(
  joinAlternatives(
    `[,:]?(?: ${EDITION_QUALIFIER},?){1,6} ${EDITION_NOUN}`,
    `[,:](?: ${EDITION_QUALIFIER},?){0,6} ${EDITION_ADJECTIVE}`,
  ) + ' ?(?=[,:]|$)',
  'g',
);

/** Products that reuse the title of a work without being that work. */
export const DERIVATIVE_FORMATS: Record<string, RegExp> = {
  comic:
    /\b(?:graphic (?:novel|history|adapt|edition)|novela grafica|bande dessinee|bd\)|(?:manga|webtoon|comics?)\b)/,
  adaptation:
    /\b(?:adapt(?:ation|ed)|dramati[sz]|screenplay|script\b|(?:radio|stage|set of) (?:play|drama)|young (?:reader|adult|people)|pop-up)/,
  simplified:
    /\b(?:picture book|retold (?:for|by)|(?:penguin|macmillan|graded) readers?|bookworms)\b/,
  film: /\b(?:making|art|portrait) of the (?:movie|film)\b/,
  studyNotes: /\b(?:spark|cliff'?s|york) ?notes\b/,
  companion:
    /\b(?:workbook|cookbook|companion|study (?:guide|aids)|summary|coloring|(?:guided|official) journal|official (?:\w+ )?guide|calendar)\b/,
  collection:
    /\b(?:box(?:ed)? ?set|omnibus|bundle|\d-in-1|books? (?:set|collection)|complete (?:series|collection|trilogy|novels))\b/,
  extra: /\b(?:bonus|sampler|preview|excerpts?|selections|epilogue)\b/,
};

/** A note that only names a format, such as "graphic novel". */
export const FORMAT_NOTE = new RegExp(
  `^(?:an? |the )?${joinAlternatives(
    '(?:graphic|light) novel(?: adaptation)?|manga|webtoon|comics?',
    'box(?:ed)? ?set|omnibus|workbook|study guide|screenplay|picture book',
  )}$`,
);

const GENRE_NOUN = joinAlternatives(
  'novel|memoirs?|(?:auto)?biography|stories|essays|poems|thriller|romance',
  'mystery|roman|novela',
);

/** A subtitle that only names the genre, such as "a novel" or "stories". */
export const GENRE_LABEL = new RegExp(
  `(?:[,:]? an? |: (?:the )?)${GENRE_NOUN} ?$`,
);

/** A subtitle that explains the book: "why we sleep", "a short history of…". */
export const EXPLANATORY_SUBTITLE = new RegExp(
  joinAlternatives(
    '^(?:how|why|what|when|or)\\b',
    `^an? .*\\b(?:${GENRE_NOUN}|history|story|life|introduction|manifesto)\\b`,
  ),
);

/** A subtitle that is descriptive however short: "the logic of science", "essays on fiction". */
export const DESCRIPTIVE_SUBTITLE = new RegExp(
  joinAlternatives(
    '\\b(?:science|psychology|philosophy|politics|economics|theory)\\b',
    '\\b(?:memoirs?|(?:auto)?biography|essays|reflections|lessons)\\b',
  ),
);

/** A title of only these words, such as "Selected Poems", is used by many authors. */
export const GENERIC_TITLE_WORDS = new Set(
  [
    'selected collected complete new early later last best essential short other',
    'poems poetry verse prose stories tales fiction novels plays essays works',
    'writings letters diaries journals memoirs autobiography sermons speeches',
  ].flatMap((line) => line.split(' ')),
);
