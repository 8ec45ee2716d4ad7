// The decoder's tuned figures. Most are costs in nats: one nat makes something e times less likely.
// `npm run measure:english` shows what a change does.

export const TOUCH = {
  // In key widths and row heights.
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
  // A repeat of a letter two or three back, and a key brushed beside the last one.
  extraEcho: 7,
  extraNeighbour: 7,
  extraDouble: 5.3,
  swap: 5.5,
  vowelSwap: 3.4,
  distantSwap: 8.5,
  respelling: 6,
  atFirstLetter: 2,
  // Taken off a repair that sounds like what was typed.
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
  // How many states a level keeps, and how far one may trail the best.
  width: 36,
  spread: 13,
  firstSpread: 8.5,
  spreadPerKey: 0.6,
  personalWidth: 8,
  personalSpread: 7,
  // How much the likeliest word below a node counts, before the word itself is known.
  lookahead: 0.55,
  // How many of the best states are completed.
  completedStates: 4,
  // How many whole words are checked for their sound, and how far they may trail.
  wholeWords: 4,
  soundReach: 4,
};

export const STRIP = {
  // A word shown earlier and not picked is lowered, unless it leads all others by `clearLead`.
  typedPast: 5,
  clearLead: 3,
  repairTypedPast: 1,
  // A repair keeps a slot unless completions lead it by more than this a letter, less the handicap.
  repairPerLetter: 1.5,
  repairHandicap: 5,
  alreadyTyped: 1.8,
  repairedCompletion: 2.2,
  leastLikely: 12,
};

export const CORRECTION = {
  // That the typed word is one the dictionary lacks: in lower case, capitalised mid-sentence, or at a start.
  unknownWord: 6.6,
  unknownName: 2.5,
  unknownCapitalised: 3,
  // That the user stopped part-way through a longer word.
  unfinishedWord: 2.5,
  unfinishedPerLetter: 0.6,
  margin: 0.3,
  realWordMargin: 1,
  // Just under the cost of a tap at the centre of the next key, and under TOUCH.sameKey.
  nearMiss: 4.75,
  // A tap anywhere on a key beside the meant one, and the further lead that such a correction needs.
  wideMiss: 9,
  wideMissMargin: 2,
  // Against a correction that lengthens or shortens a short word.
  resizedShortWord: 1.5,
  // The highest cost of the two words that a missed space is taken to have joined.
  likelyPair: 18,
  // Against a correction to a new word that was typed only once.
  unprovenWord: 3,
  // The most that a correction may change.
  mostSlips: 3.5,
  mostSlipsPerLetter: 1.4,
  mostSlipsInTwoWords: 4,
  mostSlipsInNewWord: 5.6,
  // The highest cost alone of a name whose misspellings are corrected.
  commonName: 11.5,
};
