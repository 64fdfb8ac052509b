/** `values[offset]` is the element at `columns[offset]`. The others are zero. */
export interface SparseRow {
  columns: Int32Array;
  values: Float32Array;
}

interface RidgeOptions {
  penalty: number;
  maxIterationCount: number;
  /** Iteration stops once the residual's norm has fallen to this fraction. */
  tolerance: number;
}

function multiplyRow(
  { columns, values }: SparseRow,
  vector: Float32Array,
): number {
  let sum = 0;
  for (let offset = 0; offset < columns.length; offset += 1) {
    sum += (values[offset] ?? 0) * (vector[columns[offset] ?? 0] ?? 0);
  }
  return sum;
}

function addScaledRow(
  sum: Float32Array,
  { columns, values }: SparseRow,
  factor: number,
): void {
  for (let offset = 0; offset < columns.length; offset += 1) {
    const column = columns[offset] ?? 0;
    sum[column] = (sum[column] ?? 0) + factor * (values[offset] ?? 0);
  }
}

function computeDotProduct(first: number[], second: number[]): number {
  return first.reduce((sum, value, row) => sum + value * (second[row] ?? 0), 0);
}

function addScaledVector(
  base: number[],
  addend: number[],
  factor: number,
): number[] {
  return base.map((value, row) => value + factor * (addend[row] ?? 0));
}

/**
 * Approximates `target` as a weighted sum of `rows`, and returns that sum. The
 * weights solve (X Xᵀ + penalty I) w = X target. Conjugate gradients never form
 * X Xᵀ, so the cost is linear in the number of non-zero elements.
 */
export function fitRidgeRegression(
  rows: SparseRow[],
  target: Float32Array,
  { penalty, maxIterationCount, tolerance }: RidgeOptions,
): Float32Array {
  const sum = new Float32Array(target.length);
  function sumRows(factors: number[]): void {
    sum.fill(0);
    rows.forEach((row, index) => addScaledRow(sum, row, factors[index] ?? 0));
  }

  let weights = rows.map(() => 0);
  let residual = rows.map((row) => multiplyRow(row, target));
  let direction = residual;
  let error = computeDotProduct(residual, residual);
  const maxError = error * tolerance ** 2;
  for (
    let count = 0;
    count < maxIterationCount && error > maxError;
    count += 1
  ) {
    sumRows(direction);
    const product = addScaledVector(
      rows.map((row) => multiplyRow(row, sum)),
      direction,
      penalty,
    );
    const step = error / computeDotProduct(direction, product);
    weights = addScaledVector(weights, direction, step);
    residual = addScaledVector(residual, product, -step);
    const nextError = computeDotProduct(residual, residual);
    direction = addScaledVector(residual, direction, nextError / error);
    error = nextError;
  }
  sumRows(weights);
  return sum;
}
