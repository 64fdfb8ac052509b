import { expect, test } from 'vitest';
import { fitRidgeRegression } from './ridge-regression';

const OPTIONS = { penalty: 1, tolerance: 0, maxIterationCount: 5 };

function createRow(columns: number[]) {
  return {
    columns: Int32Array.from(columns),
    values: Float32Array.from(columns, () => 1),
  };
}

test('fifty identical rows weigh less than twice as much as one', () => {
  const rows = [
    ...Array.from({ length: 50 }, () => createRow([0, 1])),
    createRow([2, 3]),
  ];

  const fit = fitRidgeRegression(rows, Float32Array.of(1, 0, 1, 0), OPTIONS);

  expect(fit[1]).toBeCloseTo(50 / 101);
  expect(fit[3]).toBeCloseTo(1 / 3);
});

test('a target that no row overlaps gives zeros', () => {
  const fit = fitRidgeRegression(
    [createRow([1])],
    Float32Array.of(1, 0),
    OPTIONS,
  );

  expect([...fit]).toEqual([0, 0]);
});
