// The layout of english.bin, shared by its writer and its readers. docs/english.md describes each section.
export const FORMAT = 'english-1';

/** A cost is -ln(probability), in nats. Word and n-gram costs are stored in eighths. */
export const COST_STEP = 1 / 8;

/** Ids above the last word stand for what else can precede a word. */
export const Marker = { START: 0, PAUSE: 1, NUMBER: 2, UNKNOWN: 3 };
export const MARKER_COUNT = 4;

export const Flag = {
  CAPITALISED: 1,
  UPPER_CASE: 2,
  EITHER_CASE: 4,
  APOSTROPHE: 8,
  POSSESSIVE: 16,
  IRREGULAR: 32,
  OFFENSIVE: 64,
};

/** Letters are 0 to 25. This one marks the edge of a word. */
export const EDGE = 26;

/** A trigram's context is keyed by the rows that its two words have in the table of bigram contexts. */
export const pairKey = (earlierRow, lastRow) => lastRow * 65536 + earlierRow;
