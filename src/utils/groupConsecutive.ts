interface Group<Key, Item> {
  key: Key;
  items: Item[];
}

/** Splits `items` into runs with the same key, keeping their order. */
export function groupConsecutive<Key, Item>(
  items: Item[],
  getKey: (item: Item) => Key,
): Group<Key, Item>[] {
  const groups: Group<Key, Item>[] = [];
  for (const item of items) {
    const key = getKey(item);
    const lastGroup = groups.at(-1);
    if (lastGroup && lastGroup.key === key) lastGroup.items.push(item);
    else groups.push({ key, items: [item] });
  }
  return groups;
}
