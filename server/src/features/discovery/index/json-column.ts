import { PackedLists } from './packed-lists';

/** JSON values by index, as bytes outside the garbage-collected heap. */
export class JsonColumn<Value> {
  private readonly lists = new PackedLists();

  /** Returns undefined for an index that was never written. */
  findValue(index: number): Value | undefined {
    const { buffer, byteOffset, byteLength } = this.lists.getValues(index);
    const json = Buffer.from(buffer, byteOffset, byteLength).toString();
    return json === '' ? undefined : (JSON.parse(json) as Value);
  }

  setValue(index: number, value: Value): void {
    const json = JSON.stringify(value);
    const words = new Int32Array(
      Math.ceil(Buffer.byteLength(json) / Int32Array.BYTES_PER_ELEMENT),
    );
    // The parser ignores the spaces that pad the last word.
    Buffer.from(words.buffer).fill(' ').write(json);
    this.lists.setValues(index, words);
  }
}
