export function addToMultimap<Item>(multimap: Map<string, Item[]>, key: string, item: Item): void {
  const items = multimap.get(key);
  if (items) items.push(item);
  else multimap.set(key, [item]);
}

export function groupItems<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const multimap = new Map<string, Item[]>();
  for (const item of items) addToMultimap(multimap, getKey(item), item);
  return multimap;
}
