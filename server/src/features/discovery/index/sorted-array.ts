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

/** Returns the `values` that are not in `sortedValues`. */
export function subtractValues(
  values: Int32Array,
  sortedValues: Int32Array,
): Int32Array {
  return values.filter((value) => !hasValue(sortedValues, value));
}
