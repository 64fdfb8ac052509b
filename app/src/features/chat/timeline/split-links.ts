import { find } from 'linkifyjs';

interface TextPart {
  text: string;
  isLink: boolean;
}

/** Only an address that is written with `http://` or `https://` is a link. */
export function splitLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let index = 0;
  for (const { value, start, end } of find(text, 'url')) {
    if (/^https?:\/\//i.test(value)) {
      parts.push(
        { text: text.slice(index, start), isLink: false },
        { text: value, isLink: true },
      );
      index = end;
    }
  }
  parts.push({ text: text.slice(index), isLink: false });
  return parts.filter((part) => part.text !== '');
}
