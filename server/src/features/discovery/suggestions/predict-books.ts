import { NO_GROUP } from '../index/book-table';
import { getIndex } from '../index/packed-entry';
import type { Viewer } from '../index/viewer';
import { getAffinity, getOwnAffinity } from './affinity';
import type { OwnBook } from './own-books';
import { fitRidgeRegression, type SparseRow } from './ridge-regression';

/** These two bound the cost of a request on a server of any size. */
const MAX_NEIGHBOR_COUNT = 2000;
const MAX_NEIGHBOR_ENTRY_COUNT = 200_000;
const RIDGE_OPTIONS = { penalty: 6, iterationCount: 5 };

export interface Prediction {
  /** By book index. A higher score is a likelier favourite. */
  bookScores: Float32Array;
  /** The indexes of the members behind the scores, the most similar first. */
  neighbors: number[];
}

type RowScaler = (row: SparseRow) => void;

function getRarity({ libraryCount }: Viewer, readerCount: number): number {
  const ratio = (libraryCount + 1) / Math.max(readerCount, 1);
  return Math.sqrt(Math.max(Math.log(ratio), 0));
}

/**
 * The function scales a row of affinities to a unit vector, in place. A rare
 * book weighs more, and one author's books together weigh as much as one.
 */
function createRowScaler(viewer: Viewer): RowScaler {
  const { books, members } = viewer.index;
  // Dense copies fit the CPU's cache, which the random reads below depend on.
  const rarities = new Float32Array(books.bookIds.ids.length);
  const authors = new Int32Array(rarities.length);
  const raritiesByCount = new Float32Array(members.ids.length + 1);
  for (let book = 0; book < rarities.length; book += 1) {
    const readerCount = viewer.countReaders(book);
    raritiesByCount[readerCount] ||= getRarity(viewer, readerCount);
    rarities[book] = raritiesByCount[readerCount] ?? 0;
    authors[book] = books.getAuthorIndex(book);
  }
  const authorCounts = new Uint16Array(books.authorKeys.ids.length);
  return (row) => scaleRow(row, rarities, authors, authorCounts);
}

/** `authorCounts` is scratch space, which is all zeros before and after. */
function scaleRow(
  { columns, values }: SparseRow,
  rarities: Float32Array,
  authors: Int32Array,
  authorCounts: Uint16Array,
): void {
  for (let offset = 0; offset < columns.length; offset += 1) {
    const author = authors[columns[offset] ?? 0] ?? NO_GROUP;
    authorCounts[author] = (authorCounts[author] ?? 0) + 1;
  }
  authorCounts[NO_GROUP] = 1;

  let squareSum = 0;
  for (let offset = 0; offset < columns.length; offset += 1) {
    const book = columns[offset] ?? 0;
    const value =
      ((values[offset] ?? 0) * (rarities[book] ?? 0)) /
      Math.sqrt(authorCounts[authors[book] ?? NO_GROUP] ?? 1);
    values[offset] = value;
    squareSum += value * value;
  }

  const factor = squareSum > 0 ? 1 / Math.sqrt(squareSum) : 0;
  for (let offset = 0; offset < columns.length; offset += 1) {
    values[offset] = (values[offset] ?? 0) * factor;
    authorCounts[authors[columns[offset] ?? 0] ?? NO_GROUP] = 0;
  }
}

function buildOwnRow({ index }: Viewer, ownBooks: OwnBook[]): SparseRow {
  const affinities = new Map<number, number>();
  for (const ownBook of ownBooks) {
    const bookIndex = index.books.bookIds.findIndex(ownBook.bookId);
    const affinity = getOwnAffinity(ownBook);
    if (bookIndex !== undefined && affinity !== 0) {
      affinities.set(bookIndex, affinity);
    }
  }
  return {
    columns: Int32Array.from(affinities.keys()),
    values: Float32Array.from(affinities.values()),
  };
}

function addAffinities(
  sums: Float32Array,
  readers: Int32Array,
  weight: number,
): void {
  for (let offset = 0; offset < readers.length; offset += 1) {
    const reader = readers[offset] ?? 0;
    const member = getIndex(reader);
    sums[member] = (sums[member] ?? 0) + weight * getAffinity(reader);
  }
}

/** Approximates each member's cosine with `ownRow`, without building their row. */
function estimateSimilarities(viewer: Viewer, ownRow: SparseRow): Float32Array {
  const { index } = viewer;
  const sums = new Float32Array(index.members.ids.length);
  const maxReaderCount = viewer.getMaxScannedReaderCount(ownRow.columns);
  ownRow.columns.forEach((book, offset) => {
    const readerCount = viewer.countReaders(book);
    if (readerCount <= maxReaderCount) {
      const weight =
        (ownRow.values[offset] ?? 0) * getRarity(viewer, readerCount);
      addAffinities(sums, index.getReaders(book), weight);
    }
  });
  const sizes = index.summaries.size;
  for (let member = 0; member < sums.length; member += 1) {
    sums[member] = (sums[member] ?? 0) / Math.sqrt(sizes[member] || 1);
  }
  return sums;
}

function fillRow({ columns, values }: SparseRow, library: Int32Array): void {
  for (let offset = 0; offset < library.length; offset += 1) {
    const entry = library[offset] ?? 0;
    columns[offset] = getIndex(entry);
    values[offset] = getAffinity(entry);
  }
}

/** Returns the affinities of the first `neighbors` that fit MAX_NEIGHBOR_ENTRY_COUNT. */
function buildNeighborRows(
  { index }: Viewer,
  neighbors: number[],
): SparseRow[] {
  const columns = new Int32Array(MAX_NEIGHBOR_ENTRY_COUNT);
  const values = new Float32Array(MAX_NEIGHBOR_ENTRY_COUNT);
  const rows: SparseRow[] = [];
  let start = 0;
  for (const neighbor of neighbors) {
    const library = index.getLibrary(neighbor);
    const end = start + library.length;
    if (end > MAX_NEIGHBOR_ENTRY_COUNT) {
      break;
    }
    const row = {
      columns: columns.subarray(start, end),
      values: values.subarray(start, end),
    };
    fillRow(row, library);
    rows.push(row);
    start = end;
  }
  return rows;
}

/**
 * Reconstructs the viewer's library from similar ones. Unlike a vote, the
 * regression divides one weight among near-identical readers.
 */
export function predictBooks(viewer: Viewer, ownBooks: OwnBook[]): Prediction {
  const scaleToUnitVector = createRowScaler(viewer);
  const ownRow = buildOwnRow(viewer, ownBooks);
  scaleToUnitVector(ownRow);
  const similarities = estimateSimilarities(viewer, ownRow);
  const neighbors = viewer.selectMembers(similarities, {
    limit: MAX_NEIGHBOR_COUNT,
  });
  const target = new Float32Array(viewer.index.books.bookIds.ids.length);
  ownRow.columns.forEach((book, offset) => {
    target[book] = ownRow.values[offset] ?? 0;
  });
  const rows = buildNeighborRows(viewer, neighbors);
  rows.forEach(scaleToUnitVector);
  return {
    bookScores: fitRidgeRegression(rows, target, RIDGE_OPTIONS),
    neighbors: neighbors.slice(0, rows.length),
  };
}
