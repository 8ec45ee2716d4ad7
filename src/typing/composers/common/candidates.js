// A candidate is { text, length }: its text, and how much of the reading it stands for.

/** Enough to reach every character of a common syllable. */
const MAX_CANDIDATES = 200;

/** The first of each text, in order. */
export function distinctCandidates(candidates, limit = MAX_CANDIDATES) {
  const seen = new Set();
  return candidates.filter(({ text }) => seen.size < limit && !seen.has(text) && seen.add(text));
}
