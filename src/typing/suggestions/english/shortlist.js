export const isSameCandidate = (a, b) => b !== undefined && a.id === b.id && a.head === b.head;

/** The `size` cheapest candidates offered, each once, within `reach` of the best. `limit` is the cost to beat. */
export function createShortlist(size, reach) {
  const items = [];
  const list = {
    items,
    limit: Infinity,
    kept: () => items.filter(({ cost }) => cost <= list.limit),

    add(candidate) {
      let at = 0;
      while (at < items.length && !isSameCandidate(items[at], candidate)) at += 1;
      if (at < items.length && items[at].cost <= candidate.cost) return;
      if (at === size) at -= 1;
      for (; at > 0 && items[at - 1].cost > candidate.cost; at--) items[at] = items[at - 1];
      items[at] = candidate;
      list.limit = Math.min(items[0].cost + reach, items.length === size ? items[size - 1].cost : Infinity);
    },
  };
  return list;
}
