export function addToMultimap<Item>(multimap: Map<string, Item[]>, key: string, item: Item): void {
  const items = multimap.get(key);
  if (items) items.push(item);
  else multimap.set(key, [item]);
}
