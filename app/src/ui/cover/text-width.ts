/** Advance widths of Literata SemiBold in em, rounded up to 0.05. */
const CHARACTERS_BY_WIDTH: [width: number, characters: string][] = [
  [0.25, " '"],
  [0.35, '!(),-.:;[]j’'],
  [0.4, 'il'],
  [0.45, '"*1Ift'],
  [0.55, '/s257?cerzгезсэ'],
  [0.6, '34689Jagxyабвухь'],
  [0.65, '0FLPSbdkopqvдклортчя'],
  [0.75, 'ABCERTVXYZц'],
  [0.8, 'DGKOQUмφψ'],
  [0.9, '%wжыюфωæФ'],
  [1, '@…œMm—шщМΜ'],
  [1.2, 'WЫЖЮШЩÆŒ'],
];
const WIDTH_BY_CHARACTER = new Map(
  CHARACTERS_BY_WIDTH.flatMap(([width, characters]) =>
    Array.from(characters, (character) => [character, width] as const),
  ),
);

/** Generous widths for the rest, most of which a system font draws. */
const WIDTH_BY_PATTERN: [pattern: RegExp, width: number][] = [
  [/[\p{Mn}\p{Cf}]|[\u1160-\u11ff]/u, 0], // Marks; Hangul vowels and finals
  [/\p{Ll}/u, 0.7],
  [/[\p{Lu}&]/u, 0.85],
  [/[\u0590-\u06ff]|[\u0e00-\u0eff]/, 0.68], // Hebrew, Arabic, Thai, Lao
  [/[\u0900-\u0aff]/, 0.8], // Devanagari to Gujarati
  [/[\u0b00-\u0dff]|[\u2600-\u27bf]|[\u{1f000}-\u{1faff}]/u, 1.3], // Oriya to Sinhala; emoji
];
const DEFAULT_WIDTH = 1;

function estimateCharacterWidth(character: string): number {
  return (
    WIDTH_BY_CHARACTER.get(character) ??
    WIDTH_BY_PATTERN.find(([pattern]) => pattern.test(character))?.[1] ??
    DEFAULT_WIDTH
  );
}

/** Estimates the width of `text` in em, without a native layout pass. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text.normalize('NFD')) {
    width += estimateCharacterWidth(character);
  }
  return width;
}
