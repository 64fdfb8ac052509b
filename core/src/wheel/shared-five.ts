import type { Book } from '../books/book';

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
