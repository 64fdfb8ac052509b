const MAX_WORD_LENGTH = 24;

/** The folded letters of each alphabet in which slips are forgiven. */
const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяіє',
  'αβγδεζηθικλμνξοπρστυφχψω',
  'אבגדהוזחטיכךלמםנןסעפףצץקרשת',
  'ابتثجحخدذرزسشصضطظعغفقكلمنهويةى',
];

/** Spellings that sound alike, and are more than one edit apart: Steven and Stephen. */
const SOUND_ALIKE_PAIRS = [
  ['ph', 'f'],
  ['ph', 'v'],
  ['ie', 'y'],
  ['ks', 'x'],
  ['ff', 'v'],
] as const;

/**
 * Returns every string that is one inserted, deleted, replaced or transposed
 * letter away from `word`. An index then says which of them are words. Numbers
 * have no other spellings.
 */
export function listSpellings(word: string): string[] {
  const alphabet = ALPHABETS.find((letters) =>
    [...word].some((letter) => letters.includes(letter)),
  );
  // Slicing would split a surrogate pair.
  const hasSurrogates = [...word].length !== word.length;
  if (!alphabet || hasSurrogates || word.length > MAX_WORD_LENGTH) {
    return [];
  }
  const spellings = SOUND_ALIKE_PAIRS.flatMap(([left, right]) => [
    word.replace(left, right),
    word.replace(right, left),
  ]);
  for (let index = 0; index <= word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    const rest = tail.slice(1);
    spellings.push(head + rest);
    spellings.push(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of alphabet) {
      spellings.push(head + letter + tail, head + letter + rest);
    }
  }
  return spellings.filter((spelling) => spelling !== word && spelling !== '');
}

/** Returns each way to read `text` as two words. A letter may have replaced the space. */
export function listSplits(text: string): [string, string][] {
  const letters = [...text];
  if (letters.length > MAX_WORD_LENGTH || /^\d+$/.test(text)) {
    return [];
  }
  return letters
    .flatMap((_, index) =>
      [index, index + 1].map((start): [string, string] => [
        letters.slice(0, index).join(''),
        letters.slice(start).join(''),
      ]),
    )
    .filter((words) => !words.includes(''));
}
