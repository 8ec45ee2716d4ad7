const SLOTS = 1024;

/**
 * The `width` best states offered, in order, with one state for each node. `limit` is the score that a state must
 * beat, and callers check it first: it falls as better states arrive, which is what keeps the search small.
 */
export function createStatePool({ width, spread }) {
  let states = [];
  let ceiling = Infinity;
  // A small hash by node. A collision only lets a duplicate through.
  const slots = new Array(SLOTS).fill(null);
  let round = 0;

  const pool = {
    limit: Infinity,

    clear(highest) {
      states = [];
      round += 1;
      ceiling = highest;
      pool.limit = highest;
    },

    /** Returns the new limit. */
    add(node, cost, head, score) {
      const slot = node & (SLOTS - 1);
      const rival = slots[slot];
      let at = states.length;
      if (rival !== null && rival.node === node && rival.round === round && rival.head === head) {
        if (rival.score <= score) return pool.limit;
        const place = states.indexOf(rival);
        if (place >= 0) at = place;
      }
      if (at === width) at -= 1;
      for (; at > 0 && states[at - 1].score > score; at--) states[at] = states[at - 1];
      states[at] = slots[slot] = { node, cost, head, score, round };

      let limit = states[0].score + spread;
      if (states.length === width && states[width - 1].score < limit) limit = states[width - 1].score;
      pool.limit = limit < ceiling ? limit : ceiling;
      return pool.limit;
    },

    best() {
      while (states.length > 0 && states[states.length - 1].score > pool.limit) states.pop();
      return states;
    },
  };
  return pool;
}
