import type { Book } from '@book-lovers/core/books/book';
import { shortenTitle } from '../../../ui/cover/cover-design';
import { drawLine } from '../share-card/card-lines';
import type { CardCanvas } from '../share-card/card-text';
import type { CardContent } from '../share-card/draw-card';

const LIST_CENTER_Y = 872;
const LIST_ROW_HEIGHT = 80;

/** What a member shares: as a card, or as text. */
export interface SharedFive {
  displayName: string;
  inviteLink: string;
  books: Book[];
}

export function formatSharedFive({
  displayName,
  inviteLink,
  books,
}: SharedFive): string {
  const bookLines = books.map(({ title, authors }, index) => {
    const byline = authors.length > 0 ? ` by ${authors.join(', ')}` : '';
    return `${index + 1}. ${title}${byline}`;
  });
  return [
    `Books that say something about ${displayName}`,
    bookLines.join('\n'),
    `What are your five? Join me on Book Lovers Social: ${inviteLink}`,
  ].join('\n\n');
}

function drawBookList(card: CardCanvas, books: Book[]): void {
  books.forEach(({ title, authors }, index) => {
    const rowY =
      LIST_CENTER_Y + (index - (books.length - 1) / 2) * LIST_ROW_HEIGHT;
    drawLine(card, 'title', rowY - 16, shortenTitle(title));
    drawLine(card, 'author', rowY + 18, authors.join(', '));
  });
}

export function createFiveCard({
  displayName,
  inviteLink,
  books,
}: SharedFive): CardContent {
  return {
    intro: 'Books that say something about',
    headline: displayName,
    books,
    frameColor: 'gold',
    drawBody: (card) => drawBookList(card, books),
    question: 'What are your five?',
    inviteLink,
  };
}
