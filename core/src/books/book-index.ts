import { WorkMatcher, type WorkQuery } from './matching/work-matcher';
import {
  createWorkSignature,
  type TitleAndAuthors,
} from './matching/work-signature';

/** Any `Book` or `BookReference`. */
export type IndexableBook = TitleAndAuthors & Omit<WorkQuery, 'signature'>;

/** A map from books to values, in which all editions of a work are one key. */
export class BookIndex<Value> {
  private readonly matcher = new WorkMatcher<Value>();

  add(book: IndexableBook, value: Value): void {
    const signature = createWorkSignature(book);
    this.matcher.addTitle(signature, value);
    if (book.id) {
      this.matcher.addId(book.id, value);
    }
    if (book.workKey) {
      this.matcher.addWorkKey(book.workKey, value);
    }
    if (book.isbn13) {
      this.matcher.addIsbn(book.isbn13, {
        signature,
        value,
        isVerified: false,
      });
    }
  }

  /** Returns the value of the first added book that is the same work. */
  find(book: IndexableBook): Value | undefined {
    return this.matcher.find({ ...book, signature: createWorkSignature(book) });
  }
}
