import { isCapitalised } from '../../src/typing/suggestions/english/text';

const PASSES = 8;
const MIN_COUNT = 4;
const RARE_COUNT = 40;

const xLogX = (x) => (x > 0 ? x * Math.log(x) : 0);

function countNeighbours(sentences, tokenCount, start) {
  const tokens = Array.from({ length: tokenCount }, () => ({ count: 0, left: new Map(), right: new Map() }));
  const bump = (map, key) => map.set(key, (map.get(key) ?? 0) + 1);
  for (const sentence of sentences) {
    let last = start;
    for (const token of [...sentence.tokens, start]) {
      tokens[token].count += 1;
      if (token !== last) {
        bump(tokens[token].left, last);
        bump(tokens[last].right, token);
      }
      last = token;
    }
  }
  return tokens;
}

// The exchange algorithm: each word in turn moves to the class that makes a class bigram model likeliest.
function exchange(tokens, movable, classes, classCount) {
  const pairs = new Float64Array(classCount * classCount);
  const sizes = new Float64Array(classCount);
  tokens.forEach(({ count, right }, token) => {
    sizes[classes[token]] += count;
    right.forEach((times, next) => (pairs[classes[token] * classCount + classes[next]] += times));
  });

  function byClass(neighbours) {
    const counts = new Float64Array(classCount);
    neighbours.forEach((times, token) => (counts[classes[token]] += times));
    return { counts, present: [...counts.keys()].filter((other) => counts[other] > 0) };
  }
  const growth = (cell, times) => xLogX(pairs[cell] + times) - xLogX(pairs[cell]);

  for (const token of movable) {
    const { count } = tokens[token];
    const left = byClass(tokens[token].left);
    const right = byClass(tokens[token].right);
    const shift = (target, sign) => {
      sizes[target] += sign * count;
      for (const other of left.present) pairs[other * classCount + target] += sign * left.counts[other];
      for (const other of right.present) pairs[target * classCount + other] += sign * right.counts[other];
    };
    const gainIn = (target) => {
      let gain = growth(target * classCount + target, left.counts[target] + right.counts[target]);
      for (const other of left.present) {
        if (other !== target) gain += growth(other * classCount + target, left.counts[other]);
      }
      for (const other of right.present) {
        if (other !== target) gain += growth(target * classCount + other, right.counts[other]);
      }
      return gain - 2 * (xLogX(sizes[target] + count) - xLogX(sizes[target]));
    };
    shift(classes[token], -1);
    const gains = sizes.map((_, target) => gainIn(target));
    classes[token] = gains.indexOf(Math.max(...gains));
    shift(classes[token], 1);
  }
}

// A word too rare to cluster joins the commonest class among rare words with the same ending.
function classifyByShape(words, tokens, classes, classCount) {
  const shapesOf = ({ text }) => (isCapitalised(text) ? ['A'] : [text.slice(-3), text.slice(-1), '']);
  const votes = new Map();
  words.forEach((word, id) => {
    if (tokens[id].count < MIN_COUNT || tokens[id].count > RARE_COUNT) return;
    for (const shape of shapesOf(word)) {
      if (!votes.has(shape)) votes.set(shape, new Uint32Array(classCount));
      votes.get(shape)[classes[id]] += 1;
    }
  });
  words.forEach((word, id) => {
    const tally =
      tokens[id].count < MIN_COUNT &&
      shapesOf(word)
        .map((shape) => votes.get(shape))
        .find(Boolean);
    if (tally) classes[id] = tally.indexOf(Math.max(...tally));
  });
}

/** Groups words and markers that keep the same company, roughly by part of speech. Returns each one's class. */
export function clusterWords({ words, sentences, tokenCount, start, classCount }) {
  const tokens = countNeighbours(sentences, tokenCount, start);
  const movable = [...tokens.keys()]
    .filter((token) => tokens[token].count >= MIN_COUNT)
    .sort((a, b) => tokens[b].count - tokens[a].count);
  const classes = new Uint8Array(tokenCount).fill(classCount - 1);
  movable.slice(0, classCount - 1).forEach((token, rank) => (classes[token] = rank));
  for (let pass = 0; pass < PASSES; pass++) exchange(tokens, movable, classes, classCount);
  classifyByShape(words, tokens, classes, classCount);
  return classes;
}
