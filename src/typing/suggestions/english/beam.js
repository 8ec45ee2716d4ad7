import { TABLE_WIDTH } from './spellingRules';
import { createStatePool } from './statePool';
import * as trie from './trie';
import { SEARCH, SLIP } from './weights';

// An import is a property read at each use, which is too slow for the loops below.
const {
  childWith,
  HAS_CHILDREN,
  LETTER_MASK,
  LETTER_SHIFT,
  NODE_COST_MASK,
  NODE_COST_STEP,
  ROOT,
  SIBLING_SHIFT,
} = trie;

export const NO_HEAD = -1;
const MOST_SKIPS = 2;

/**
 * A beam search down a trie. `levels[n]` holds the best readings of the first n keys, best first, each as
 * { node, cost, head, score }: `cost` is that of its slips, `head` is the word before a missed space, and `score`
 * adds a look at the likeliest word below. Each key builds one level from those before it, and backspace drops one.
 * `isLikeliestFirst` says that the trie's children are sorted, so a look at them can stop early.
 */
export function createBeam({ width, spread, missing, isLikeliestFirst }) {
  const pool = createStatePool(width);
  const lookahead = SEARCH.lookahead * NODE_COST_STEP;
  const leastMissing = SLIP.missingDouble;
  const levels = [[{ node: ROOT, cost: 0, head: NO_HEAD, score: 0 }]];

  // Reads the key as each child of `node`. This is the hot loop, so it unpacks nodes itself.
  function descend(nodes, node, cost, head, meant) {
    let { limit } = pool;
    for (let child = node + 1; child !== 0;) {
      const packed = nodes[child];
      const least = cost + (packed & NODE_COST_MASK) * lookahead;
      if (least >= limit && isLikeliestFirst) return;
      const slip = meant[(packed >> LETTER_SHIFT) & LETTER_MASK];
      if (least + slip < limit) limit = pool.add(child, cost + slip, head, least + slip);
      child = packed >>> SIBLING_SHIFT;
    }
  }

  // Reads the key after one or more letters that were left out.
  function skip(nodes, node, cost, head, meant, skipsLeft) {
    const { limit } = pool;
    const row = ((nodes[node] >> LETTER_SHIFT) & LETTER_MASK) * TABLE_WIDTH;
    for (let child = node + 1; child !== 0;) {
      const packed = nodes[child];
      const least = cost + (packed & NODE_COST_MASK) * lookahead;
      if (least + leastMissing >= limit && isLikeliestFirst) return;
      const slip = missing[row + ((packed >> LETTER_SHIFT) & LETTER_MASK)];
      if (packed & HAS_CHILDREN && least + slip < limit) {
        descend(nodes, child, cost + slip, head, meant);
        if (skipsLeft > 1 && least + slip + leastMissing < limit)
          skip(nodes, child, cost + slip, head, meant, skipsLeft - 1);
      }
      child = packed >>> SIBLING_SHIFT;
    }
  }

  function rewrite(nodes, { span, meant, cost }) {
    const states = levels[levels.length - span];
    for (let index = 0; index < states.length; index++) {
      const state = states[index];
      if (state.score + cost >= pool.limit) return;
      let node = childWith(nodes, state.node, meant[0]);
      for (let at = 1; node !== 0 && at < meant.length; at++) node = childWith(nodes, node, meant[at]);
      if (node === 0) continue;
      const score = state.cost + cost + (nodes[node] & NODE_COST_MASK) * lookahead;
      if (score < pool.limit) pool.add(node, state.cost + cost, state.head, score);
    }
  }

  return {
    levels,

    /** Adds the level for one more key.  */
    advance(nodes, { meant, extra, rewrites }) {
      const states = levels[levels.length - 1];
      // A few keys cannot hold many slips, and near the root is where the trie is widest.
      pool.clear(Math.min(spread, SEARCH.firstSpread + SEARCH.spreadPerKey * levels.length));
      for (let index = 0; index < states.length; index++) {
        const { node, cost, head, score } = states[index];
        if (score >= pool.limit) continue;
        if (nodes[node] & HAS_CHILDREN) descend(nodes, node, cost, head, meant);
        if (score + extra < pool.limit) pool.add(node, cost + extra, head, score + extra);
      }
      for (let index = 0; index < rewrites.length; index++) rewrite(nodes, rewrites[index]);
      for (let index = 0; index < states.length; index++) {
        const { node, cost, head, score } = states[index];
        if (score + leastMissing >= pool.limit) break;
        if (nodes[node] & HAS_CHILDREN) skip(nodes, node, cost, head, meant, MOST_SKIPS);
      }
      levels.push(pool.best());
    },

    /** Lets a second word begin at the newest level, after the word `head`. */
    restart(head, cost) {
      levels[levels.length - 1].push({ node: ROOT, cost, head, score: cost });
    },

    keep(keyCount) {
      levels.length = keyCount + 1;
    },
  };
}
