export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<Item extends { id: string }>(
  items: readonly Item[]
): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

export function listIds(items: readonly { id: string }[]): string[] {
  return items.map(item => item.id);
}

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number
): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Compares by code unit, which orders ISO dates and instants by time. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** The fields of `edited` whose value differs from that in `original`. */
export function pickChangedFields<Fields extends object>(
  original: Fields,
  edited: Fields
): Partial<Fields> {
  const entries = Object.entries(edited).filter(
    ([name, value]) => value !== original[name as keyof Fields]
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}
