/** Returns `previous` if it holds the same items as `next`, so that whatever derives from it stays cached. */
export function reuseEqualList<Item>(previous: Item[] | undefined, next: Item[]): Item[] {
  const isEqual =
    previous?.length === next.length && previous.every((item, index) => item === next[index]);
  return isEqual ? previous : next;
}
