import { NO_GROUP } from '../index/book-table';
import type { Viewer } from '../index/viewer';
import type { SparseRow } from './ridge-regression';

function computeRarities(viewer: Viewer): Float32Array {
  const readerCounts = viewer.copyReaderCounts();
  const rarities = new Float32Array(readerCounts.length);
  const raritiesByCount = new Float32Array(viewer.index.members.ids.length + 1);
  for (let book = 0; book < rarities.length; book += 1) {
    const readerCount = Math.max(readerCounts[book] ?? 0, 1);
    raritiesByCount[readerCount] ||= Math.sqrt(
      Math.max(Math.log((viewer.libraryCount + 1) / readerCount), 0),
    );
    rarities[book] = raritiesByCount[readerCount] ?? 0;
  }
  return rarities;
}

/** Valid until the next write to the index. */
export class RowScaler {
  /** By book index. */
  readonly rarities: Float32Array;
  private readonly authors: Int32Array;
  /** Scratch space, which is all zeros between calls. */
  private readonly authorCounts: Uint16Array;

  constructor(viewer: Viewer) {
    const { books } = viewer.index;
    this.rarities = computeRarities(viewer);
    this.authors = books.getAuthorColumn();
    this.authorCounts = new Uint16Array(books.authorKeys.ids.length);
  }

  /**
   * Scales a row of affinities to a unit vector, in place. A rare book weighs
   * more, and one author's books together weigh as much as one.
   */
  scaleRow({ columns, values }: SparseRow): void {
    const { rarities, authors, authorCounts } = this;
    for (let offset = 0; offset < columns.length; offset += 1) {
      const author = authors[columns[offset] ?? 0] ?? NO_GROUP;
      authorCounts[author] = (authorCounts[author] ?? 0) + 1;
    }
    authorCounts[NO_GROUP] = 0;

    let squareSum = 0;
    for (let offset = 0; offset < columns.length; offset += 1) {
      const book = columns[offset] ?? 0;
      const bookCount = authorCounts[authors[book] ?? NO_GROUP] ?? 0;
      const weight = (values[offset] ?? 0) * (rarities[book] ?? 0);
      const value = bookCount > 1 ? weight / Math.sqrt(bookCount) : weight;
      values[offset] = value;
      squareSum += value * value;
    }

    const factor = squareSum > 0 ? 1 / Math.sqrt(squareSum) : 0;
    for (let offset = 0; offset < columns.length; offset += 1) {
      values[offset] = (values[offset] ?? 0) * factor;
      authorCounts[authors[columns[offset] ?? 0] ?? NO_GROUP] = 0;
    }
  }
}
