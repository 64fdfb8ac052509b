import { WorkMatcher, type WorkQuery } from './matching/work-matcher';
import {
  createWorkSignature,
  type TitleAndAuthors,
  type WorkSignature,
} from './matching/work-signature';

/** Any `Book` or `BookReference`. */
export type IndexableBook = TitleAndAuthors & Omit<WorkQuery, 'signature'>;

// Parsing dominates the cost of an index, and callers pass the same objects again.
const signatureCache = new WeakMap<IndexableBook, WorkSignature>();

function getSignature(book: IndexableBook): WorkSignature {
  const signature = signatureCache.get(book) ?? createWorkSignature(book);
  signatureCache.set(book, signature);
  return signature;
}

/** A map from books to values, in which all editions of a work are one key. */
export class BookIndex<Value> {
  private readonly matcher = new WorkMatcher<Value>();

  add(book: IndexableBook, value: Value): void {
    const signature = getSignature(book);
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
    return this.matcher.find({ ...book, signature: getSignature(book) });
  }
}
