/** A map from a key to a set of values, which keeps no empty set. */
export class Multimap<Key, Value> {
  private readonly sets = new Map<Key, Set<Value>>();

  add(key: Key, value: Value): void {
    this.sets.set(key, (this.sets.get(key) ?? new Set<Value>()).add(value));
  }

  delete(key: Key, value: Value): void {
    const values = this.sets.get(key);
    if (values?.delete(value) && values.size === 0) {
      this.sets.delete(key);
    }
  }

  get(key: Key): Value[] {
    return [...(this.sets.get(key) ?? [])];
  }

  values(): Value[] {
    return [...this.sets.values()].flatMap((values) => [...values]);
  }
}
