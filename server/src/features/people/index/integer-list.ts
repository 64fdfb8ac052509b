const MIN_CAPACITY = 4;
const GROWTH_FACTOR = 1.5;

/** An unordered, growable list of 32-bit integers: half the size of a `number[]`. */
export class IntegerList {
  private buffer = new Int32Array(MIN_CAPACITY);
  private valueCount = 0;

  get length(): number {
    return this.valueCount;
  }

  /** Returns a view that the next `addValue` or `removeValue` invalidates. */
  getValues(): Int32Array {
    return this.buffer.subarray(0, this.valueCount);
  }

  addValue(value: number): void {
    if (this.valueCount === this.buffer.length) {
      const buffer = new Int32Array(Math.ceil(this.valueCount * GROWTH_FACTOR));
      buffer.set(this.buffer);
      this.buffer = buffer;
    }
    this.buffer[this.valueCount] = value;
    this.valueCount += 1;
  }

  /** `value` must be in the list. The last value moves to its index. */
  removeValue(value: number): void {
    const lastIndex = this.valueCount - 1;
    this.buffer.copyWithin(
      this.buffer.indexOf(value),
      lastIndex,
      lastIndex + 1,
    );
    this.valueCount = lastIndex;
  }
}
