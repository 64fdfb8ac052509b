import { getIndex } from '../index/packed-entry';
import type { Viewer } from '../index/viewer';
import { getAffinity } from './affinity';
import { RowScaler } from './row-scaler';
import { fitRidgeRegression, type SparseRow } from './ridge-regression';

/** These two bound the cost of a request on a server of any size. */
const MAX_NEIGHBOR_COUNT = 2000;
const MAX_NEIGHBOR_ENTRY_COUNT = 200_000;
const RIDGE_OPTIONS = { penalty: 6, maxIterationCount: 5, tolerance: 0.01 };

export interface Prediction {
  /** By book index. A higher score is a likelier favourite. */
  bookScores: Float32Array;
  /** The indexes of the members behind the scores, the most similar first. */
  neighbors: number[];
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
function estimateSimilarities(
  viewer: Viewer,
  ownRow: SparseRow,
  rarities: Float32Array,
): Float32Array {
  const { index } = viewer;
  const sums = new Float32Array(index.members.ids.length);
  const maxReaderCount = viewer.getMaxScannedReaderCount(ownRow.columns);
  ownRow.columns.forEach((book, offset) => {
    if (viewer.countReaders(book) <= maxReaderCount) {
      const weight = (ownRow.values[offset] ?? 0) * (rarities[book] ?? 0);
      addAffinities(sums, index.getReaders(book), weight);
    }
  });
  const { sizeFactor } = index.summaries;
  for (let member = 0; member < sums.length; member += 1) {
    sums[member] = (sums[member] ?? 0) * (sizeFactor[member] ?? 0);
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
export function predictBooks(
  viewer: Viewer,
  affinities: SparseRow,
): Prediction {
  const scaler = new RowScaler(viewer);
  const ownRow = { ...affinities, values: affinities.values.slice() };
  scaler.scaleRow(ownRow);
  const similarities = estimateSimilarities(viewer, ownRow, scaler.rarities);
  const neighbors = viewer.selectMembers(similarities, {
    limit: MAX_NEIGHBOR_COUNT,
  });
  const target = new Float32Array(viewer.index.books.bookIds.ids.length);
  ownRow.columns.forEach((book, offset) => {
    target[book] = ownRow.values[offset] ?? 0;
  });
  const rows = buildNeighborRows(viewer, neighbors);
  rows.forEach((row) => scaler.scaleRow(row));
  return {
    bookScores: fitRidgeRegression(rows, target, RIDGE_OPTIONS),
    neighbors: neighbors.slice(0, rows.length),
  };
}
