/** Returns `items` by key, in order of first appearance. Of items with one key, the newest wins. */
export function indexNewest<Item>(
  items: Item[],
  getKey: (item: Item) => string,
  getTime: (item: Item) => number,
): Map<string, Item> {
  const newestItems = new Map<string, Item>();
  for (const item of items) {
    const key = getKey(item);
    const other = newestItems.get(key);
    if (!other || getTime(item) >= getTime(other)) {
      newestItems.set(key, item);
    }
  }
  return newestItems;
}
