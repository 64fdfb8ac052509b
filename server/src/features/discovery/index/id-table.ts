/** Numbers ids from zero, so that typed arrays can refer to them. */
export class IdTable {
  readonly ids: string[] = [];
  private readonly indexesById = new Map<string, number>();

  findIndex(id: string): number | undefined {
    return this.indexesById.get(id);
  }

  /** Assigns the next index if `id` is new. */
  getIndex(id: string): number {
    let index = this.indexesById.get(id);
    if (index === undefined) {
      index = this.ids.length;
      this.ids.push(id);
      this.indexesById.set(id, index);
    }
    return index;
  }

  getId(index: number): string {
    const id = this.ids[index];
    if (id === undefined) {
      throw new RangeError(`No id has index ${index}`);
    }
    return id;
  }
}
