import { NO_GROUP } from '../index/book-table';
import { getIndex } from '../index/packed-entry';
import type { Viewer } from '../viewer';
import { getAffinity, getOwnAffinity } from './affinity';
import type { OwnBook } from './own-books';
import { fitRidgeRegression, type SparseRow } from './ridge-regression';

/** These two bound the cost of a request on a server of any size. */
const MAX_NEIGHBOR_COUNT = 2000;
const MAX_NEIGHBOR_ENTRY_COUNT = 300_000;
const RIDGE_OPTIONS = { penalty: 6, iterationCount: 5 };

export interface Prediction {
  /** By book index. A higher score is a likelier favourite. */
  bookScores: Float32Array;
  /** The indexes of the members behind the scores, the most similar first. */
  neighbors: number[];
}

type RowBuilder = (columns: Int32Array, affinities: Float32Array) => SparseRow;

/**
 * The builder scales `affinities` in place to a unit vector. A rare book weighs
 * more, and n books by one author together weigh as much as one.
 */
function createRowBuilder(viewer: Viewer): RowBuilder {
  const { books } = viewer.index;
  const authorCounts = new Uint16Array(books.authorKeys.ids.length);
  const raritiesByCount = new Float32Array(viewer.index.members.ids.length + 1);

  return (columns, values) => {
    const authors = columns.map((book) => books.getAuthorIndex(book));
    for (const author of authors) {
      authorCounts[author] = (authorCounts[author] ?? 0) + 1;
    }
    authorCounts[NO_GROUP] = 1;

    let squareSum = 0;
    for (let offset = 0; offset < columns.length; offset += 1) {
      const readerCount = viewer.countReaders(columns[offset] ?? 0);
      raritiesByCount[readerCount] ||= getRarity(viewer, readerCount);
      const value =
        ((values[offset] ?? 0) * (raritiesByCount[readerCount] ?? 0)) /
        Math.sqrt(authorCounts[authors[offset] ?? 0] ?? 1);
      values[offset] = value;
      squareSum += value * value;
    }

    const norm = Math.sqrt(squareSum) || 1;
    for (let offset = 0; offset < columns.length; offset += 1) {
      values[offset] = (values[offset] ?? 0) / norm;
      authorCounts[authors[offset] ?? 0] = 0;
    }
    return { columns, values };
  };
}

function getRarity({ libraryCount }: Viewer, readerCount: number): number {
  const ratio = (libraryCount + 1) / Math.max(readerCount, 1);
  return Math.sqrt(Math.max(Math.log(ratio), 0));
}

function buildOwnRow(
  { index }: Viewer,
  ownBooks: OwnBook[],
  buildRow: RowBuilder,
): SparseRow {
  const affinities = new Map<number, number>();
  for (const ownBook of ownBooks) {
    const bookIndex = index.books.bookIds.findIndex(ownBook.bookId);
    const affinity = getOwnAffinity(ownBook);
    if (bookIndex !== undefined && affinity !== 0) {
      affinities.set(bookIndex, affinity);
    }
  }
  return buildRow(
    Int32Array.from(affinities.keys()),
    Float32Array.from(affinities.values()),
  );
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
  ownRow.columns.forEach((book, offset) => {
    const rarity = getRarity(viewer, viewer.countReaders(book));
    const weight = (ownRow.values[offset] ?? 0) * rarity;
    addAffinities(sums, index.getReaders(book), weight);
  });
  const sizes = index.summaries.size;
  for (let member = 0; member < sums.length; member += 1) {
    sums[member] = (sums[member] ?? 0) / Math.sqrt(sizes[member] || 1);
  }
  return sums;
}

function buildNeighborRows(
  viewer: Viewer,
  neighbors: number[],
  buildRow: RowBuilder,
): SparseRow[] {
  const rows: SparseRow[] = [];
  let entryCount = 0;
  for (const neighbor of neighbors) {
    const library = viewer.index.getLibrary(neighbor);
    entryCount += library.length;
    if (entryCount > MAX_NEIGHBOR_ENTRY_COUNT) {
      break;
    }
    const columns = new Int32Array(library.length);
    const affinities = new Float32Array(library.length);
    for (let offset = 0; offset < library.length; offset += 1) {
      const entry = library[offset] ?? 0;
      columns[offset] = getIndex(entry);
      affinities[offset] = getAffinity(entry);
    }
    rows.push(buildRow(columns, affinities));
  }
  return rows;
}

/**
 * Reconstructs the viewer's library from similar ones. Unlike a vote, the
 * regression divides one weight among near-identical readers.
 */
export function predictBooks(viewer: Viewer, ownBooks: OwnBook[]): Prediction {
  const buildRow = createRowBuilder(viewer);
  const ownRow = buildOwnRow(viewer, ownBooks, buildRow);
  const similarities = estimateSimilarities(viewer, ownRow);
  const neighbors = viewer.selectMembers(similarities, {
    limit: MAX_NEIGHBOR_COUNT,
  });
  const target = new Float32Array(viewer.index.books.bookIds.ids.length);
  ownRow.columns.forEach((book, offset) => {
    target[book] = ownRow.values[offset] ?? 0;
  });
  const rows = buildNeighborRows(viewer, neighbors, buildRow);
  return {
    bookScores: fitRidgeRegression(rows, target, RIDGE_OPTIONS),
    neighbors: neighbors.slice(0, rows.length),
  };
}
