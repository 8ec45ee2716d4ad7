const DAY = 24 * 60 * 60 * 1000;
const HALF_WEIGHT_DAYS = 30;

const fold = (word) => word.toLowerCase();

/** Count × recency. A word unused for a month counts half, and none ever reaches zero. */
const weightOf = (entry, now) =>
  entry.count / (1 + Math.max(0, now - entry.lastUsed) / (HALF_WEIGHT_DAYS * DAY));

/**
 * One language's learned and forgotten words in memory. An entry is { word, reading, count, lastUsed }.
 * Changes apply at once and are passed to `journal`, which stores them later.
 */
export function createVocabulary({ clock, journal }) {
  const byWord = new Map();
  const forgotten = new Set();
  let forgottenList = [];
  const watchers = [];

  const variants = (word) => byWord.get(fold(word)) ?? [];
  const find = (word, reading = '') =>
    variants(word).find((entry) => entry.word === word && entry.reading === reading);
  const isForgotten = (word) => forgotten.size > 0 && forgotten.has(fold(word));

  function add({ word, reading, count, lastUsed }) {
    const known = find(word, reading);
    const entry = known ?? { word, reading, count: 0, lastUsed };
    entry.count += count;
    entry.lastUsed = Math.max(entry.lastUsed, lastUsed);
    const others = variants(word).filter((other) => other !== entry);
    const kept = entry.count > 0 ? others.concat(entry) : others;
    if (kept.length > 0) byWord.set(fold(word), kept);
    else byWord.delete(fold(word));
    watchers.forEach((watcher) => watcher(entry, count));
  }

  const remove = (entry) => add({ ...entry, count: -entry.count });

  function suppress(words) {
    for (const word of words) {
      forgotten.add(word);
      variants(word).forEach(remove);
    }
    forgottenList = [...forgotten];
  }

  const vocabulary = {
    find,
    isForgotten,

    /** The same array until a word is forgotten or all are cleared. */
    forgottenWords: () => forgottenList,

    weigh: (entry) => weightOf(entry, clock.now()),

    /** Every casing and reading of a word. */
    variants,

    learn(word, reading = '') {
      if (isForgotten(word)) return;
      const use = { word, reading, count: 1, lastUsed: clock.now() };
      add(use);
      journal.count(use);
    },

    /** Takes back one `learn`. */
    unlearn(word, reading = '') {
      const entry = find(word, reading);
      if (!entry) return;
      const use = { ...entry, count: -1 };
      add(use);
      journal.count(use);
    },

    forget(word) {
      const spellings = new Set([word, ...variants(word).map((entry) => entry.word)]);
      suppress([fold(word)]);
      journal.forget(fold(word), [...spellings]);
    },

    /** Calls `watcher(entry, countChange)` for every entry now, and after each change. A removed entry has count 0. */
    watch(watcher) {
      watchers.push(watcher);
      byWord.forEach((entries) => entries.forEach((entry) => watcher(entry, entry.count)));
    },

    /** The entries whose reading begins with a non-empty `prefix`, weightiest first. */
    withReading(prefix) {
      return [...(byInitial.get(prefix[0]) ?? [])]
        .filter((entry) => entry.reading.startsWith(prefix))
        .sort((a, b) => vocabulary.weigh(b) - vocabulary.weigh(a));
    },
  };

  const byInitial = new Map();
  vocabulary.watch((entry) => {
    if (!entry.reading) return;
    const entries = byInitial.get(entry.reading[0]) ?? new Set();
    byInitial.set(entry.reading[0], entries);
    if (entry.count > 0) entries.add(entry);
    else entries.delete(entry);
  });

  return {
    vocabulary,
    restoreForgotten: suppress,
    restore: (rows) => rows.filter((row) => !isForgotten(row.word)).forEach(add),
    empty() {
      [...byWord.values()].flat().forEach(remove);
      forgotten.clear();
      forgottenList = [];
    },
  };
}
