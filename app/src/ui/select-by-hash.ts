/** Picks an item by the FNV-1a hash of `key`: the same one on every device. */
export function selectByHash<Item>(items: readonly Item[], key: string): Item {
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index += 1) {
    hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  }
  // The low bits of FNV-1a are poorly distributed.
  const item = items[(hash >>> 8) % items.length];
  if (item === undefined) {
    throw new Error(`items is empty for key ${key}`);
  }
  return item;
}
