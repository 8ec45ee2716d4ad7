const SLOTS = 1024;

/**
 * The `width` best states offered, in order, with one for each node and head. `limit` is the score that a state must
 * beat, and callers check it first: it falls as better states arrive, which is what keeps the search small.
 */
export function createStatePool(width) {
  let states = [];
  let spread = 0;
  // The latest state by a hash of its node. A collision only lets a duplicate through.
  const slots = new Array(SLOTS).fill(null);

  const pool = {
    limit: Infinity,

    /** From now on, a state may trail the best by `reach`. */
    clear(reach) {
      spread = reach;
      states = [];
      pool.limit = Infinity;
    },

    /** Returns the new limit. */
    add(node, cost, head, score) {
      const kept = states;
      const slot = node & (SLOTS - 1);
      const rival = slots[slot];
      let at = rival !== null && rival.node === node && rival.head === head ? kept.indexOf(rival) : -1;
      if (at >= 0 && rival.score <= score) return pool.limit;
      if (at < 0) at = kept.length === width ? width - 1 : kept.length;
      while (at > 0) {
        const better = kept[at - 1];
        if (better.score <= score) break;
        kept[at--] = better;
      }
      kept[at] = slots[slot] = { node, cost, head, score };

      const reach = kept[0].score + spread;
      const worst = kept.length === width ? kept[width - 1].score : reach;
      pool.limit = worst < reach ? worst : reach;
      return pool.limit;
    },

    best() {
      while (states.length > 0 && states[states.length - 1].score > pool.limit) states.pop();
      return states;
    },
  };
  return pool;
}
