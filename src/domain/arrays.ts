export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

interface Group<Item> {
  key: string;
  items: [Item, ...Item[]];
}

/** Groups a sorted list by key, keeping its order. */
export function groupConsecutive<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Group<Item>[] {
  const groups: Group<Item>[] = [];
  for (const item of items) {
    const key = getKey(item);
    const lastGroup = groups.at(-1);
    if (lastGroup?.key === key) {
      lastGroup.items.push(item);
    } else {
      groups.push({ key, items: [item] });
    }
  }
  return groups;
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  const movedItems = reorderedItems.splice(fromIndex, 1);
  reorderedItems.splice(toIndex, 0, ...movedItems);
  return reorderedItems;
}
