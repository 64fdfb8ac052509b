/** Binary search of `sortedValues`, which is ascending. */
export function hasValue(sortedValues: Int32Array, value: number): boolean {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sortedValues[middle] ?? 0) < value) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return sortedValues[low] === value;
}
