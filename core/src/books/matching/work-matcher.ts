import {
  canMatchByIsbn,
  isSameWork,
  isSupersededBy,
  type WorkSignature,
} from './work-signature';

/**
 * Keeps a batch linear when thousands of books share a title key. A book past
 * the limit is still found by its other keys, and by its exact title and authors.
 */
const MAX_ENTRIES_PER_TITLE_KEY = 200;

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
  private readonly entriesByTitleKey = new Map<string, TitleEntry<Value>[]>();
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
      const entries = this.entriesByTitleKey.get(titleKey) ?? [];
      if (entries.length < MAX_ENTRIES_PER_TITLE_KEY) {
        this.entriesByTitleKey.set(titleKey, [...entries, entry]);
      }
    }
  }

  hasIsbn(isbn13: string): boolean {
    return this.entriesByIsbn.has(isbn13);
  }

  find(query: WorkQuery): Value | undefined {
    return (
      this.findByTrustedIdentifier(query) ??
      this.findByTitle(query.signature) ??
      this.findIsbnEntry(query)?.value
    );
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

  private findByTitle(signature: WorkSignature): Value | undefined {
    const matches = signature.titleKeys.flatMap(
      (titleKey) =>
        findTitleEntry(this.entriesByTitleKey.get(titleKey) ?? [], signature) ??
        [],
    );
    matches.sort((left, right) => left.insertionIndex - right.insertionIndex);
    return (matches[0] ?? this.entriesByExactKey.get(signature.exactKey))
      ?.value;
  }
}

function findTitleEntry<Value>(
  entries: TitleEntry<Value>[],
  signature: WorkSignature,
): TitleEntry<Value> | undefined {
  return entries.find(
    (entry) =>
      isSameWork(signature, entry.signature) &&
      !entries.some(
        (other) =>
          other.value === entry.value &&
          isSupersededBy(signature, entry.signature, other.signature),
      ),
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
