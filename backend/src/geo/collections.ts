export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** The first item with the lowest finite cost. */
export function findMinimum<Item>(
  items: Iterable<Item>,
  getCost: (item: Item) => number,
): Item | undefined {
  let minimum: Item | undefined;
  let minCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost >= minCost) continue;
    minimum = item;
    minCost = cost;
  }
  return minimum;
}
