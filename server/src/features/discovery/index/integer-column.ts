/** A growable `Int32Array`. An element that was never written is zero. */
export class IntegerColumn {
  private buffer = new Int32Array(0);

  getValue(index: number): number {
    return index < this.buffer.length ? (this.buffer[index] ?? 0) : 0;
  }

  setValue(index: number, value: number): void {
    this.reserveLength(index + 1);
    this.buffer[index] = value;
  }

  /** Returns a view of the first `length` elements, which a write may invalidate. */
  getValues(length: number): Int32Array {
    this.reserveLength(length);
    return this.buffer.subarray(0, length);
  }

  private reserveLength(length: number): void {
    if (length > this.buffer.length) {
      const buffer = new Int32Array(2 * length);
      buffer.set(this.buffer);
      this.buffer = buffer;
    }
  }
}
