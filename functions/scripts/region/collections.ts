export type Group<Item> = [Item, ...Item[]];

/** `Map.groupBy` needs Node 21. */
export function groupBy<Item>(items: Item[], getKey: (item: Item) => unknown): Group<Item>[] {
  const groups = new Map<unknown, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

export function listDistinctValues(values: (string | undefined)[]): string[] {
  return [...new Set(values)].filter((value): value is string => Boolean(value));
}

export function findMostFrequentValue(values: (string | undefined)[]): string | undefined {
  const groups = groupBy(values.filter(Boolean), (value) => value);
  return groups.sort((left, right) => right.length - left.length)[0]?.[0];
}
