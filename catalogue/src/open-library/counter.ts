export class Counter<Key> {
  private readonly counts = new Map<Key, number>();

  add(key: Key, amount = 1): void {
    this.counts.set(key, this.getCount(key) + amount);
  }

  getCount(key: Key): number {
    return this.counts.get(key) ?? 0;
  }

  /** Highest count first. */
  listKeys(): Key[] {
    return [...this.counts].sort((a, b) => b[1] - a[1]).map(([key]) => key);
  }
}
