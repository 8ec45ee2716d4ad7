import {
  HAS_CHILDREN,
  LETTER_MASK,
  LETTER_SHIFT,
  NODE_COST_MASK,
  NODE_COST_STEP,
  SIBLING_SHIFT,
} from './format';
import { TABLE_WIDTH } from './spellingRules';
import { createStatePool } from './statePool';
import { childWith, ROOT } from './trie';
import { SEARCH } from './weights';

export const NO_HEAD = -1;

/**
 * A beam search down a trie. `levels[n]` holds the best readings of the first n keys, best first, each as
 * { node, cost, head, score }: `cost` is that of its slips, `head` is the word before a missed space, and `score`
 * adds a look at the likeliest word below. Each key builds one level from those before it, and backspace drops one.
 */
export function createBeam({ width, spread, missing }) {
  const pool = createStatePool({ width, spread });
  const lookahead = SEARCH.lookahead * NODE_COST_STEP;
  const levels = [[{ node: ROOT, cost: 0, head: NO_HEAD, score: 0 }]];

  // Reads the key as each child of `node`. This is the hot loop, so it unpacks nodes itself.
  function descend(nodes, node, cost, head, meant) {
    let { limit } = pool;
    for (let child = node + 1; child !== 0;) {
      const packed = nodes[child];
      const total = cost + meant[(packed >> LETTER_SHIFT) & LETTER_MASK];
      const score = total + (packed & NODE_COST_MASK) * lookahead;
      if (score < limit) limit = pool.add(child, total, head, score);
      child = packed >>> SIBLING_SHIFT;
    }
  }

  // Reads the key after one or more letters that were left out.
  function skip(nodes, node, cost, head, meant, skipsLeft) {
    const { limit } = pool;
    const row = ((nodes[node] >> LETTER_SHIFT) & LETTER_MASK) * TABLE_WIDTH;
    for (let child = node + 1; child !== 0;) {
      const packed = nodes[child];
      const total = cost + missing[row + ((packed >> LETTER_SHIFT) & LETTER_MASK)];
      if (packed & HAS_CHILDREN && total + (packed & NODE_COST_MASK) * lookahead < limit) {
        descend(nodes, child, total, head, meant);
        if (skipsLeft > 1) skip(nodes, child, total, head, meant, skipsLeft - 1);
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

    /** Adds the level for one more key. Nothing that scores above `ceiling` is kept. */
    advance(nodes, { meant, extra, rewrites }, ceiling = Infinity) {
      const states = levels[levels.length - 1];
      pool.clear(ceiling);
      for (let index = 0; index < states.length; index++) {
        const { node, cost, head, score } = states[index];
        if (score >= pool.limit) continue;
        if (nodes[node] & HAS_CHILDREN) descend(nodes, node, cost, head, meant);
        if (score + extra < pool.limit) pool.add(node, cost + extra, head, score + extra);
      }
      for (let index = 0; index < rewrites.length; index++) rewrite(nodes, rewrites[index]);
      for (let index = 0; index < states.length; index++) {
        const { node, cost, head, score } = states[index];
        if (score + SEARCH.leastMissing >= pool.limit) break;
        if (nodes[node] & HAS_CHILDREN) skip(nodes, node, cost, head, meant, 2);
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
