import type { TitleAndAuthors } from '@book-lovers/core/books/matching/work-signature';

const HEADER = [
  'title_a',
  'authors_a',
  'title_b',
  'authors_b',
  'label',
  'kind',
];

export interface LabelledPair {
  left: TitleAndAuthors;
  right: TitleAndAuthors;
  label: 'same' | 'different';
  kind: string;
}

/** Parses tab-separated text without quoting. */
export function parsePairs(text: string): LabelledPair[] {
  const [header, ...lines] = text.trimEnd().split(/\r?\n/);
  if (header !== HEADER.join('\t')) {
    throw new Error(`Expected the tab-separated header: ${HEADER.join(', ')}.`);
  }
  return lines.map((line, index) => {
    const [leftTitle, leftAuthors, rightTitle, rightAuthors, label, kind = ''] =
      line.split('\t');
    if (label !== 'same' && label !== 'different') {
      throw new Error(
        `Line ${index + 2}: label must be "same" or "different".`,
      );
    }
    return {
      left: toBook(leftTitle, leftAuthors),
      right: toBook(rightTitle, rightAuthors),
      label,
      kind,
    };
  });
}

function toBook(title = '', authors = ''): TitleAndAuthors {
  return { title, authors: authors === '' ? [] : [authors] };
}
