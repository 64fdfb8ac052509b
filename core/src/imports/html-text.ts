import { Parser } from 'htmlparser2';

const BLOCK_TAGS = 'p div blockquote pre ul ol li hr h1 h2 h3 h4 h5 h6'.split(
  ' ',
);
const INLINE_TAGS =
  'a b br code del em i img ins s small span spoiler strike strong sub sup u'.split(
    ' ',
  );

/** Goodreads does not escape what a member types, so "<3" and "<sigh>" are text. */
const LITERAL_BRACKET = new RegExp(
  `<(?!/?(?:${[...BLOCK_TAGS, ...INLINE_TAGS].join('|')})(?:\\s+[\\w-]+\\s*=[^<>]*|\\s*/?)>)`,
  'gi',
);
/** StoryGraph escapes this tag. */
const ESCAPED_SPOILER_TAG = /&lt;(\/?spoiler)&gt;/gi;
/** Goodreads links a book as "[b:Emma|6969|…]", and an author as "[a:…]". */
const GOODREADS_LINK = /\[(?:a|b|author|book):([^|[\]]+)\|[^[\]]*\]/g;

export interface PlainText {
  text: string;
  hasSpoiler: boolean;
}

/** Converts a review's HTML to text that keeps its paragraphs, lists and links. */
export function convertHtmlToText(html: string): PlainText {
  const source = html.replace(GOODREADS_LINK, '$1');
  if (!/[<&]/.test(source)) {
    return { text: source, hasSpoiler: false };
  }

  const parts: string[] = [];
  let hasSpoiler = false;
  let linkUrl: string | undefined;

  function endLine(): void {
    if (!parts[parts.length - 1]?.endsWith('\n')) {
      parts.push('\n');
    }
  }

  new Parser({
    ontext: (text) => parts.push(text),
    onopentag(name, attributes) {
      if (BLOCK_TAGS.includes(name)) {
        endLine();
      }
      if (name === 'br' || name === 'p') {
        parts.push('\n');
      } else if (name === 'li') {
        parts.push('• ');
      } else if (name === 'a') {
        linkUrl = attributes.href;
      }
      hasSpoiler ||= name === 'spoiler';
    },
    onclosetag(name) {
      if (BLOCK_TAGS.includes(name)) {
        endLine();
      } else if (
        name === 'a' &&
        linkUrl &&
        linkUrl !== parts[parts.length - 1]
      ) {
        parts.push(` (${linkUrl})`);
      }
    },
  }).end(
    source
      .replace(ESCAPED_SPOILER_TAG, '<$1>')
      .replace(LITERAL_BRACKET, '&lt;'),
  );

  const lines = parts
    .join('')
    .replace(/\u00A0/g, ' ')
    .split('\n');
  const text = lines.map((line) => line.trim()).join('\n');
  return { text: text.replace(/\n{3,}/g, '\n\n').trim(), hasSpoiler };
}
