/** Orders "Period 2" before "Period 10", and "Álvaro" before "ben". */
export const naturalCollator = new Intl.Collator('en', { numeric: true });

export function compareDisplayNames(
  first: { displayName: string },
  second: { displayName: string },
) {
  return naturalCollator.compare(first.displayName, second.displayName);
}

export function indexBy<Item, Key>(items: Item[], getKey: (item: Item) => Key) {
  return new Map(items.map(item => [getKey(item), item]));
}

export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return groups;
}
