/** Truncates `text` to at most `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : Array.from(text).slice(0, maxLength).join('').trim();
}
