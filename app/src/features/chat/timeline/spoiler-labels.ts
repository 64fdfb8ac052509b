/** Indexed by a message's `spoilerLevel`. */
export const SPOILER_LABELS = [
  'No spoilers',
  'The first quarter',
  'The first half',
  'The first three quarters',
  'The ending',
];

export function formatSpoilerMark(spoilerLevel: number): string {
  return `Spoiler for ${SPOILER_LABELS[spoilerLevel]?.toLowerCase()}`;
}
