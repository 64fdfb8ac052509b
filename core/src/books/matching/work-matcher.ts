import { isVaguerThan } from './author-names';
import {
  canMatchByIsbn,
  isAmbiguousBetween,
  isSameWork,
  isSupersededBy,
  type WorkSignature,
} from './work-signature';

/**
 * Bounds the comparisons for one query when thousands of books share a title key.
 * A book past the limit is still found by its other keys, and by its exact title
 * and authors.
 */
const MAX_AUTHORS_PER_TITLE_KEY = 200;
/** Checking one candidate for ambiguity scans its bucket again. */
const MAX_CANDIDATE_COUNT = 4;

export interface WorkQuery {
  signature: WorkSignature;
  id?: string | null;
  workKey?: string | null;
  isbn13?: string | null;
}

interface TitleEntry<Value> {
  signature: WorkSignature;
  value: Value;
  insertionIndex: number;
}

interface TitleBucket<Value> {
  entries: TitleEntry<Value>[];
  authorCount: number;
}

interface IsbnEntry<Value> {
  signature: WorkSignature;
  value: Value;
  /** True if a catalogue supplied the ISBN; false if a member did. */
  isVerified: boolean;
}

/**
 * Finds the work that a query names, in constant time. The client and the server
 * share this class, and so the order of precedence. The first value added for
 * an identifier or a title wins, which keeps results stable as works are added.
 */
export class WorkMatcher<Value> {
  private readonly valuesById = new Map<string, Value>();
  private readonly valuesByWorkKey = new Map<string, Value>();
  private readonly entriesByIsbn = new Map<string, IsbnEntry<Value>>();
  private readonly bucketsByTitleKey = new Map<string, TitleBucket<Value>>();
  private readonly entriesByExactKey = new Map<string, TitleEntry<Value>>();

  addId(id: string, value: Value): void {
    setIfAbsent(this.valuesById, id, value);
  }

  addWorkKey(workKey: string, value: Value): void {
    setIfAbsent(this.valuesByWorkKey, workKey, value);
  }

  addIsbn(isbn13: string, entry: IsbnEntry<Value>): void {
    setIfAbsent(this.entriesByIsbn, isbn13, entry);
  }

  addTitle(signature: WorkSignature, value: Value): void {
    if (this.entriesByExactKey.has(signature.exactKey)) {
      return;
    }
    const entry = {
      signature,
      value,
      insertionIndex: this.entriesByExactKey.size,
    };
    this.entriesByExactKey.set(signature.exactKey, entry);
    for (const titleKey of signature.titleKeys) {
      const bucket = this.bucketsByTitleKey.get(titleKey) ?? {
        entries: [],
        authorCount: 0,
      };
      if (bucket.authorCount < MAX_AUTHORS_PER_TITLE_KEY) {
        bucket.entries.push(entry);
        bucket.authorCount += Math.max(signature.authors.length, 1);
        this.bucketsByTitleKey.set(titleKey, bucket);
      }
    }
  }

  hasIsbn(isbn13: string): boolean {
    return this.entriesByIsbn.has(isbn13);
  }

  find(query: WorkQuery): Value | undefined {
    return (
      this.findByTrustedIdentifier(query) ??
      this.findTitleEntry(query.signature)?.value ??
      this.findIsbnEntry(query)?.value
    );
  }

  /**
   * Like `find`, for the rows of a batch. Once "Ann Lee" has matched a book by
   * "Lee", her name is one of its titles, and "Bo Lee" no longer matches it.
   */
  findAndRefine(query: WorkQuery): Value | undefined {
    const { signature } = query;
    const trustedValue = this.findByTrustedIdentifier(query);
    if (trustedValue !== undefined) {
      return trustedValue;
    }
    const entry = this.findTitleEntry(signature);
    if (entry && isVaguerThan(entry.signature.authors, signature.authors)) {
      this.addTitle(signature, entry.value);
    }
    return (entry ?? this.findIsbnEntry(query))?.value;
  }

  /** Matches by id, work key or verified ISBN, which no title can override. */
  findByTrustedIdentifier(query: WorkQuery): Value | undefined {
    const { id, workKey } = query;
    const isbnEntry = this.findIsbnEntry(query);
    return (
      (id ? this.valuesById.get(id) : undefined) ??
      (workKey ? this.valuesByWorkKey.get(workKey) : undefined) ??
      (isbnEntry?.isVerified ? isbnEntry.value : undefined)
    );
  }

  private findIsbnEntry({
    isbn13,
    signature,
  }: WorkQuery): IsbnEntry<Value> | undefined {
    const entry = isbn13 ? this.entriesByIsbn.get(isbn13) : undefined;
    return entry && canMatchByIsbn(signature, entry.signature, entry.isVerified)
      ? entry
      : undefined;
  }

  private findTitleEntry(
    signature: WorkSignature,
  ): TitleEntry<Value> | undefined {
    const entries = [
      ...new Set(
        signature.titleKeys.flatMap(
          (titleKey) => this.bucketsByTitleKey.get(titleKey)?.entries ?? [],
        ),
      ),
    ];
    const candidates = entries
      .filter((entry) => isSameWork(signature, entry.signature))
      .sort((left, right) => left.insertionIndex - right.insertionIndex);
    const match = candidates
      .slice(0, MAX_CANDIDATE_COUNT)
      .find((entry) => !isExcludedBySibling(signature, entry, entries));
    const isAmbiguous =
      match !== undefined &&
      candidates.some(
        (other) =>
          other.value !== match.value &&
          isAmbiguousBetween(signature, match.signature, other.signature),
      );
    return match && !isAmbiguous
      ? match
      : this.entriesByExactKey.get(signature.exactKey);
  }
}

/** Whether another title of `entry`'s value shows that `signature` is not that work. */
function isExcludedBySibling<Value>(
  signature: WorkSignature,
  entry: TitleEntry<Value>,
  entries: TitleEntry<Value>[],
): boolean {
  return entries.some(
    (sibling) =>
      sibling !== entry &&
      sibling.value === entry.value &&
      (isSupersededBy(signature, entry.signature, sibling.signature) ||
        isAmbiguousBetween(entry.signature, signature, sibling.signature)),
  );
}

function setIfAbsent<Value>(
  map: Map<string, Value>,
  key: string,
  value: Value,
): void {
  if (!map.has(key)) {
    map.set(key, value);
  }
}
