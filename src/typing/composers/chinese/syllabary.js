const INITIAL_PENALTY = 35;
const UNFINISHED_PENALTY = 45;
const OTHER_TONE_PENALTY = 70;
const LONGEST_SPELLING = 7;

function widen(ranges, spelling, label) {
  ranges.set(spelling, { low: ranges.get(spelling)?.low ?? label, high: label });
}

/**
 * `syllables` are sorted, and each ends in a mark: its tone in Zhuyin, an apostrophe in Pinyin.
 * A syllable's place in the list is its label in the lexicon, so every spelling means one range of labels.
 */
export function createSyllabary(syllables) {
  const [marked, whole, begun] = [new Map(), new Map(), new Map()];
  const marks = new Set();
  syllables.forEach((syllable, label) => {
    const sounds = syllable.slice(0, -1);
    marks.add(syllable.slice(-1));
    widen(marked, syllable, label);
    widen(whole, sounds, label);
    for (let length = 1; length < sounds.length; length += 1) widen(begun, sounds.slice(0, length), label);
  });

  function spansOf(spelling, start) {
    const hasMark = marks.has(spelling.slice(-1));
    const sounds = hasMark ? spelling.slice(0, -1) : spelling;
    const [exact, anyTone, unfinished] = [marked.get(spelling), whole.get(sounds), begun.get(sounds)];
    const isInitial = /^([^aeo]|[zcs]h)$/.test(sounds);
    const spans = [];
    if (exact) spans.push({ ...exact, start, penalty: 0 });
    if (anyTone && (!hasMark || marks.size > 1)) {
      spans.push({ ...anyTone, start, penalty: hasMark ? OTHER_TONE_PENALTY : 0 });
    }
    if (unfinished && !(hasMark && marks.size > 1)) {
      // "yo" is a syllable, and is taken for the start of "you" only where it goes on a word, as in "pengyo".
      const inWordOnly = Boolean(anyTone) && !isInitial;
      spans.push({
        ...unfinished,
        start,
        penalty: isInitial ? INITIAL_PENALTY : UNFINISHED_PENALTY,
        inWordOnly,
      });
    }
    return spans;
  }

  return {
    isMark: (character) => marks.has(character),

    /** The ways to read a syllable, whole or only begun, that ends at `end`. */
    spans(input, end) {
      const spans = [];
      for (let start = Math.max(0, end - LONGEST_SPELLING); start < end; start += 1) {
        spans.push(...spansOf(input.slice(start, end), start));
      }
      return spans;
    },
  };
}
