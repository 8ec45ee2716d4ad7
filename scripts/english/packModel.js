import { COST_STEP, FORMAT, pairKey } from '../../src/typing/suggestions/english/format';
import { ALPHABET, letterTrigrams } from '../../src/typing/suggestions/english/letterModel';
import { writeContainer } from '../dictionaries/writeContainer';
import { packLexicon } from './packLexicon';

const LETTER_PRIOR = 0.1;

const steps = (probability) => Math.round(-Math.log(probability) / COST_STEP);
const costByte = (probability) => Math.max(0, Math.min(255, steps(probability)));
const factorByte = (factor) => Math.max(-128, Math.min(127, steps(factor)));

function packLetterModel(words) {
  const counts = new Float64Array(ALPHABET ** 3).fill(LETTER_PRIOR);
  for (const { keys } of words) for (const index of letterTrigrams(keys)) counts[index] += 1;
  const totals = new Float64Array(ALPHABET ** 2);
  counts.forEach((count, index) => (totals[Math.floor(index / ALPHABET)] += count));
  return Uint8Array.from(counts, (count, index) => costByte(count / totals[Math.floor(index / ALPHABET)]));
}

function listContexts({ table, probabilities, backoffs }, kept, newIds, wordCount) {
  return Array.from(table.last, (last, context) => {
    const entries = [];
    for (let row = table.starts[context]; row < table.starts[context + 1]; row++) {
      const id = newIds[table.words[row]];
      if (kept[row] && id < wordCount) entries.push((id << 8) | costByte(probabilities[row]));
    }
    return {
      earlier: newIds[table.earlier[context]],
      last: newIds[last],
      entries,
      backoff: backoffs[context],
    };
  });
}

function packContexts(name, contexts) {
  contexts.sort((a, b) => a.key - b.key);
  const entries = [];
  const heads = contexts.map((context) => {
    const head = (entries.length << 8) | costByte(context.backoff);
    for (const entry of context.entries.sort((a, b) => a - b)) entries.push(entry);
    return head;
  });
  return {
    [`${name}Keys`]: Uint32Array.from(contexts, ({ key }) => key),
    [`${name}Contexts`]: Uint32Array.from([...heads, entries.length << 8]),
    [`${name}s`]: Uint32Array.from(entries),
  };
}

/** The bytes of english.bin. */
export function packModel({ words, classes }, { unigrams, bigrams, trigrams, kept }) {
  const lexicon = packLexicon(
    words,
    unigrams.map((probability) => -Math.log(probability)),
  );
  const oldIds = Array.from(classes, (_, id) => lexicon.order[id] ?? id);
  const newIds = new Uint32Array(oldIds.length);
  oldIds.forEach((oldId, id) => (newIds[oldId] = id));

  const hasEntries = ({ entries }) => entries.length > 0;
  const pairs = listContexts(trigrams, kept.trigrams, newIds, words.length).filter(hasEntries);
  const inPairs = new Set(pairs.flatMap(({ earlier, last }) => [earlier, last]));
  const singles = listContexts(bigrams, kept.bigrams, newIds, words.length)
    .filter((context) => hasEntries(context) || inPairs.has(context.last))
    .map((context) => ({ ...context, key: context.last }))
    .sort((a, b) => a.key - b.key);
  const rows = new Map(singles.map(({ key }, row) => [key, row]));
  const keyedPairs = pairs
    .filter(({ earlier }) => rows.has(earlier))
    .map((context) => ({ ...context, key: pairKey(rows.get(context.earlier), rows.get(context.last)) }));

  return writeContainer(FORMAT, {
    ...lexicon.sections,
    wordCosts: Uint8Array.from(lexicon.order, (id) => costByte(unigrams[id])),
    wordClasses: Uint8Array.from(oldIds, (id) => classes[id]),
    classBigrams: Int8Array.from(bigrams.factors, factorByte),
    classTrigrams: Int8Array.from(trigrams.factors, factorByte),
    ...packContexts('bigram', singles),
    ...packContexts('trigram', keyedPairs),
    letterCosts: packLetterModel(words),
  });
}
