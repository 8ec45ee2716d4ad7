import { byCost, createLattice, wordsOf } from '../common/createLattice';
import { predict } from './predict';
import { firstSegmentSize, listSegments, textOfWords } from './segments';

const PHRASES = 3;
const PHRASE_MARGIN = 45;
const LONGEST_SEGMENT = 16;
const SEGMENTS_PER_OTHER_CUT = 6;
const LEARNED_BONUS = 35;
const BEGINS_NO_WORD = /[ぁぃぅぇぉゃゅょんー]/;

/** The stems of learned words with this reading: having picked 橋を once favours 橋 before any particle. */
function learnedBonuses(learned, reading) {
  // One kana is mostly a particle, which no picked kanji may displace.
  const entries = reading.length > 1 ? learned.withReading(reading) : [];
  if (entries.length === 0) return null;
  const bonuses = new Map();
  entries.forEach((entry) => {
    const ending = entry.reading.slice(reading.length);
    const stem = entry.word.slice(0, entry.word.length - ending.length);
    if (entry.word.endsWith(ending) && !bonuses.has(stem))
      bonuses.set(stem, LEARNED_BONUS / (bonuses.size + 1));
  });
  return bonuses;
}

/**
 * Converts the readings of one composition, which follows a word of class `rightBefore`.
 * `otherCuts` has a list for each other length of the first segment, longest first.
 * `learned` is { withReading, isForgotten }. Candidates carry the `right` class of their last word.
 */
export function createConverter(dictionary, learned, rightBefore) {
  const lattice = createLattice(
    {
      ...dictionary,
      bonuses: (match) => learnedBonuses(learned, dictionary.readingOf(match)),
      // A forgotten compound must not come back as its two halves.
      allows: ({ text, previous }) =>
        !learned.isForgotten(text) && !learned.isForgotten((previous.text ?? '') + text),
    },
    rightBefore,
  );
  const listed = new WeakMap();

  function segmentsAt(column) {
    if (!listed.has(column)) listed.set(column, listSegments(dictionary, column, rightBefore));
    return listed.get(column);
  }

  return function convert(reading) {
    const { length } = reading;
    const columns = lattice.columnsFor(reading);
    const endings = columns[length].paths
      .map((path) => ({ path, cost: path.cost + dictionary.costToEnd(path.right) }))
      .sort(byCost);
    const best = wordsOf(endings[0].path);
    const segment = best.slice(0, firstSegmentSize(dictionary, best));
    const { end, right } = segment[segment.length - 1];

    const otherCuts = [];
    for (let cut = Math.min(length, LONGEST_SEGMENT); cut > 0; cut -= 1) {
      if (cut === end || BEGINS_NO_WORD.test(reading.charAt(cut))) continue;
      otherCuts.push(segmentsAt(columns[cut]).slice(0, cut === length ? Infinity : SEGMENTS_PER_OTHER_CUT));
    }
    const whole = columns[length].matches.find(({ start, penalty }) => start === 0 && penalty === 0);

    return {
      phrases: endings
        .slice(0, PHRASES)
        .filter(({ cost }) => cost <= endings[0].cost + PHRASE_MARGIN)
        .map(({ path }) => ({ text: textOfWords(wordsOf(path)), length, right: path.right })),
      firstSegments: [{ text: textOfWords(segment), length: end, right }].concat(segmentsAt(columns[end])),
      otherCuts,
      predictions: () => (whole ? predict(dictionary, whole, rightBefore) : []),
    };
  };
}
