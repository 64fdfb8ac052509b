import { IntegerColumn } from './integer-column';

const GROWTH_FACTOR = 1.25;
/** Smaller, because unused capacity between lists is resident, unlike a buffer's end. */
const INITIAL_HEADROOM_FACTOR = 1.05;

function addHeadroom(length: number): number {
  return Math.ceil(length * GROWTH_FACTOR);
}

/**
 * Numbered lists of integers that share one buffer. A list that was never
 * written is empty. One buffer, because 300,000 typed arrays cost hundreds of
 * megabytes in overhead.
 */
export class PackedLists {
  private buffer = new Int32Array(0);
  private usedLength = 0;
  private listCount = 0;
  private readonly offsets = new IntegerColumn();
  private readonly lengths = new IntegerColumn();
  private readonly capacities = new IntegerColumn();

  /** Reserves room, so that no list moves until it exceeds its expected length. */
  constructor(expectedLengths: number[] = []) {
    expectedLengths.forEach((length, listIndex) =>
      this.setCapacity(listIndex, Math.ceil(length * INITIAL_HEADROOM_FACTOR)),
    );
    this.compactBuffer();
  }

  getLength(listIndex: number): number {
    return this.lengths.getValue(listIndex);
  }

  /** Returns a view of the lengths of the first `listCount` lists. */
  getLengths(listCount: number): Int32Array {
    return this.lengths.getValues(listCount);
  }

  /** Returns a view, which the next write to any list invalidates. */
  getValues(listIndex: number): Int32Array {
    const offset = this.getOffset(listIndex);
    return this.buffer.subarray(offset, offset + this.getLength(listIndex));
  }

  setValues(listIndex: number, values: Int32Array): void {
    if (values.length > this.getCapacity(listIndex)) {
      this.moveList(listIndex, values.length);
    }
    this.buffer.set(values, this.getOffset(listIndex));
    this.lengths.setValue(listIndex, values.length);
  }

  addValue(listIndex: number, value: number): void {
    const length = this.getLength(listIndex);
    if (length === this.getCapacity(listIndex)) {
      this.moveList(listIndex, addHeadroom(length + 1));
    }
    this.buffer[this.getOffset(listIndex) + length] = value;
    this.lengths.setValue(listIndex, length + 1);
  }

  /** `value` must be in the list. */
  removeValue(listIndex: number, value: number): void {
    const values = this.getValues(listIndex);
    const valueIndex = values.indexOf(value);
    values.copyWithin(valueIndex, valueIndex + 1);
    this.lengths.setValue(listIndex, values.length - 1);
  }

  private getOffset(listIndex: number): number {
    return this.offsets.getValue(listIndex);
  }

  private getCapacity(listIndex: number): number {
    return this.capacities.getValue(listIndex);
  }

  private setCapacity(listIndex: number, capacity: number): void {
    this.capacities.setValue(listIndex, capacity);
    this.listCount = Math.max(this.listCount, listIndex + 1);
  }

  /** Moves a list to the end of the buffer, which leaves a gap where it was. */
  private moveList(listIndex: number, capacity: number): void {
    this.setCapacity(listIndex, capacity);
    if (this.usedLength + capacity > this.buffer.length) {
      this.compactBuffer();
    } else {
      this.appendList(this.buffer, listIndex);
    }
  }

  /** Copies every list to a new buffer, without gaps and with room to grow. */
  private compactBuffer(): void {
    const capacities = this.capacities.getValues(this.listCount);
    const totalCapacity = capacities.reduce(
      (sum, capacity) => sum + capacity,
      0,
    );
    const buffer = new Int32Array(addHeadroom(totalCapacity));
    this.usedLength = 0;
    for (const listIndex of capacities.keys()) {
      this.appendList(buffer, listIndex);
    }
    this.buffer = buffer;
  }

  private appendList(targetBuffer: Int32Array, listIndex: number): void {
    targetBuffer.set(this.getValues(listIndex), this.usedLength);
    this.offsets.setValue(listIndex, this.usedLength);
    this.usedLength += this.getCapacity(listIndex);
  }
}
