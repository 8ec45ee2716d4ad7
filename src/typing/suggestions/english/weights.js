// The decoder's tuned figures. All but the spreads of touches and the sizes are costs in nats: each one makes
// something e times less likely. scripts/english/measure.js shows what a change does.

export const TOUCH = {
  spreadX: 0.32,
  spreadY: 0.23,
  // A finger sometimes misses by far more than its usual spread.
  wildMiss: 6,
  wildMissPerKey: 1.2,
  // One tap too few or too many on a key of several letters.
  sameKey: 4.8,
};

export const SLIP = {
  wrongLetter: 10.5,
  wrongVowel: 6.8,
  alikeVowel: 5.9,
  alikeSound: 6,
  missingLetter: 5.2,
  missingVowel: 4.5,
  missingSilent: 4.8,
  missingDouble: 3.5,
  extraLetter: 8.5,
  extraVowel: 8.2,
  extraE: 6.5,
  extraEcho: 7,
  extraNeighbour: 7,
  extraDouble: 5.3,
  swap: 5.5,
  vowelSwap: 3.4,
  distantSwap: 8.5,
  respelling: 6,
  atFirstLetter: 2,
  sameSound: 1.6,
  sameSoundShare: 0.3,
  missingSpace: 7.8,
  letterForSpace: 7.5,
};

export const FORM = {
  missingApostrophe: 0.7,
  missingPossessive: 2,
  strayApostrophe: 8,
  movedApostrophe: 4,
  missingCapital: 1,
  missingCapitals: 2,
  strayCapital: 4.2,
};

// No context makes a word cost more than this over its cost alone. A field may begin with any word at all.
export const CONTEXT = { mostAgainst: 5, mostAgainstAtStart: 2.5 };

export const SEARCH = {
  width: 44,
  spread: 13,
  personalWidth: 8,
  personalSpread: 7,
  // How much the likeliest word below a node counts, before the word itself is known.
  lookahead: 0.55,
  completedStates: 5,
  wholeWords: 4,
  soundReach: 4,
};

export const STRIP = {
  typedPast: 5,
  clearLead: 3,
  repairTypedPast: 1,
  repairPerLetter: 1.5,
  repairHandicap: 5,
  alreadyTyped: 1.8,
  repairedCompletion: 2.2,
  leastLikely: 12,
};

export const CORRECTION = {
  unknownWord: 6.6,

  unknownName: 2.5,
  unknownCapitalised: 3,
  unfinishedWord: 2,
  unfinishedPerLetter: 0.6,
  margin: 0.3,
  realWordMargin: 1,
  nearMiss: 4.75,
  unprovenWord: 3,
  mostSlips: 3.5,
  mostSlipsPerLetter: 1.4,
  mostSlipsInTwoWords: 4,
  commonName: 11.5,
};
