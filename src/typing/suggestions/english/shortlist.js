/** The `size` cheapest candidates offered, each once, within `reach` of the best. `limit` is the cost to beat. */
export function createShortlist(size, reach) {
  const items = [];
  const list = {
    items,
    limit: Infinity,
    add(candidate) {
      let at = items.findIndex(({ id, head }) => id === candidate.id && head === candidate.head);
      if (at >= 0 && items[at].cost <= candidate.cost) return;
      if (at < 0) at = Math.min(items.length, size - 1);
      for (; at > 0 && items[at - 1].cost > candidate.cost; at--) items[at] = items[at - 1];
      items[at] = candidate;
      list.limit = Math.min(items[0].cost + reach, items[size - 1]?.cost ?? Infinity);
    },
  };
  return list;
}
