import { emptyCounts } from './counts';

const SMOOTHING = {
  trigramDiscounts: [0.88, 1.35, 1.8],
  bigramDiscounts: [0.85, 1.3, 1.7],
  trigramPrior: 0.4,
  bigramPrior: 2,
  listShare: 0.7,
  listFlatness: 0.95,
  classPrior: 1,
};

const total = (values) => values.reduce((sum, value) => sum + value, 0);

function eachRow({ starts }, visit) {
  for (let context = 0; context < starts.length - 1; context++) {
    for (let row = starts[context]; row < starts[context + 1]; row++) visit(row, context);
  }
}

// Kneser-Ney discounting for weighted counts. What an n-gram gives up, or all of it once pruned, is `passed`
// down as the evidence for the next shorter one.
function discount(table, { times, mass }, discounts, prior, kept) {
  const passed = mass.map((own, row) =>
    kept && !kept[row] ? own : (own * discounts[Math.min(times[row], discounts.length) - 1]) / times[row],
  );
  const totals = new Float64Array(table.last.length).fill(prior);
  const backoffs = new Float64Array(table.last.length).fill(prior);
  eachRow(table, (row, context) => {
    totals[context] += mass[row];
    backoffs[context] += passed[row];
  });
  return { mass, passed, totals, backoffs: backoffs.map((spare, context) => spare / totals[context]) };
}

// The corpus is small and chatty, so the word list's frequencies, which include books, get a share.
function estimateUnigrams(words, tokenCount, bigrams, passed) {
  const seen = new Float64Array(tokenCount);
  passed.forEach((mass, row) => (seen[bigrams.words[row]] += mass));
  const listed = seen.map((_, id) => (words[id]?.frequency ?? 0) ** SMOOTHING.listFlatness);
  const [seenTotal, listedTotal] = [total(seen), total(listed)];
  const { listShare } = SMOOTHING;
  return seen.map(
    (mass, id) => ((1 - listShare) * mass) / seenTotal + (listShare * listed[id]) / listedTotal,
  );
}

// For each class of context and class of word: how much more backed-off mass was seen than the shorter model expects.
function estimateClassFactors({ table, passed, classes, classCount, cells, cellOf, classSharesOf }) {
  const seen = new Float64Array(cells * classCount).fill(SMOOTHING.classPrior);
  const expected = seen.slice();
  const spare = new Float64Array(table.last.length);
  eachRow(table, (row, context) => {
    seen[cellOf(context) * classCount + classes[table.words[row]]] += passed[row];
    spare[context] += passed[row];
  });
  spare.forEach((mass, context) => {
    const shares = classSharesOf(context);
    const first = cellOf(context) * classCount;
    for (let index = 0; index < classCount; index++) expected[first + index] += mass * shares[index];
  });
  return seen.map((mass, cell) => mass / expected[cell]);
}

function interpolate(level, lowerOf) {
  const { table, mass, passed, totals, backoffs, classes, classCount, cellOf } = level;
  const factors = estimateClassFactors(level);
  const probabilities = new Float64Array(mass.length);
  const gains = new Float64Array(mass.length);
  eachRow(table, (row, context) => {
    const factor = factors[cellOf(context) * classCount + classes[table.words[row]]];
    const fallback = backoffs[context] * factor * lowerOf(row);
    const own = mass[row] - passed[row];
    probabilities[row] = own / totals[context] + fallback;
    gains[row] = own * Math.log(probabilities[row] / fallback);
  });
  return { table, probabilities, gains, backoffs, factors };
}

/**
 * An interpolated trigram model whose backoff steps are scaled by word classes. `kept` marks the n-grams that
 * survive pruning; each n-gram's `gain` says how much the model would lose without it.
 */
function estimate({ words, trigrams, bigrams, counts, classes, classCount }, kept = {}) {
  const { trigramDiscounts, trigramPrior, bigramDiscounts, bigramPrior } = SMOOTHING;
  const third = discount(trigrams, counts, trigramDiscounts, trigramPrior, kept.trigrams);
  const bigramCounts = emptyCounts(bigrams.keys.length);
  third.passed.forEach((mass, row) => {
    bigramCounts.times[bigrams.rowOf[row]] += kept.trigrams?.[row] === 0 ? counts.times[row] : 1;
    bigramCounts.mass[bigrams.rowOf[row]] += mass;
  });
  const second = discount(bigrams, bigramCounts, bigramDiscounts, bigramPrior, kept.bigrams);
  const unigrams = estimateUnigrams(words, classes.length, bigrams, second.passed);

  const classShares = new Float64Array(classCount);
  unigrams.forEach((share, id) => (classShares[classes[id]] += share));
  const classSharesAfter = [];
  eachRow(bigrams, (row, context) => {
    const shares = (classSharesAfter[bigrams.last[context]] ??= new Float64Array(classCount));
    shares[classes[bigrams.words[row]]] += second.mass[row] / (second.totals[context] - bigramPrior);
  });

  const bigramModel = interpolate(
    {
      ...second,
      table: bigrams,
      classes,
      classCount,
      cells: classCount,
      cellOf: (context) => classes[bigrams.last[context]],
      classSharesOf: () => classShares,
    },
    (row) => unigrams[bigrams.words[row]],
  );
  const trigramModel = interpolate(
    {
      ...third,
      table: trigrams,
      classes,
      classCount,
      cells: classCount ** 2,
      cellOf: (context) => classes[trigrams.earlier[context]] * classCount + classes[trigrams.last[context]],
      classSharesOf: (context) => classSharesAfter[trigrams.last[context]],
    },
    (row) => bigramModel.probabilities[bigrams.rowOf[row]],
  );
  return { unigrams, bigrams: bigramModel, trigrams: trigramModel };
}

function keepBest({ gains }, count) {
  const threshold = gains.slice().sort()[Math.max(0, gains.length - count)];
  return Uint8Array.from(gains, (gain) => (gain > threshold ? 1 : 0));
}

/** Estimates, keeps the n-grams that gain most, and estimates again so that the rest pass all their mass down. */
export function estimatePruned(data, sizes) {
  const trigrams = keepBest(estimate(data).trigrams, sizes.trigrams);
  const bigrams = keepBest(estimate(data, { trigrams }).bigrams, sizes.bigrams);
  const kept = { trigrams, bigrams };
  return { ...estimate(data, kept), kept };
}
