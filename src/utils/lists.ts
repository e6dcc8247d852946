/** Replaces the item that has the same id, or else appends `newItem`. */
export function upsertById<Item extends { id: string }>(
  items: Item[],
  newItem: Item,
): Item[] {
  return items.some(item => item.id === newItem.id)
    ? items.map(item => (item.id === newItem.id ? newItem : item))
    : [...items, newItem];
}
