export interface IndexedRecord {
  id: string;
  /** Dense and never reused, so that typed arrays can refer to the record. */
  index: number;
}

/** Records addressed both by UUID and by a small integer. */
export class RecordTable<Item extends IndexedRecord> {
  readonly records: Item[] = [];
  private readonly recordsById = new Map<string, Item>();

  constructor(
    private readonly createRecord: (id: string, index: number) => Item,
  ) {}

  findById(id: string): Item | undefined {
    return this.recordsById.get(id);
  }

  getByIndex(index: number): Item {
    const record = this.records[index];
    if (!record) {
      throw new RangeError(`No record at index ${index}`);
    }
    return record;
  }

  getOrCreate(id: string): Item {
    let record = this.recordsById.get(id);
    if (!record) {
      record = this.createRecord(id, this.records.length);
      this.records.push(record);
      this.recordsById.set(id, record);
    }
    return record;
  }
}
