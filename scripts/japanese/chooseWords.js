import { ALL_KANA } from '../../src/typing/composers/japanese/kana';

const WORD_COUNT = 500000;
// A long word takes more room, and is mostly a compound that the converter can put together.
const COST_PER_KANA = 4;
const SINGLE_KANJI_COST = 190;
const PARTICLE = /^助詞,(格助詞,一般|係助詞|連体化).*,(が|に|の|は|を)$/;
const BOUND_FORM = /^(助詞|助動詞)|^[^,]+,(接尾|非自立)/;

/** Marks and old kana that no key of the 12 types, by the readings that people look for them under. */
const SIGNS = [
  ['い', 'ゐヰ'],
  ['え', 'ゑヱ'],
  ['か', 'ヵ'],
  ['け', 'ヶ'],
  ['おなじ', '々〃ゝゞヽヾ'],
  ['くりかえし', '々ゝゞヽヾ'],
  ['かっこ', '「」『』（）【】'],
  ['まる', '○●◎'],
  ['ほし', '☆★'],
  ['やじるし', '→←↑↓'],
  ['おんぷ', '♪'],
  ['こめ', '※'],
  ['ゆうびん', '〒'],
];

/**
 * The words that fit the file. A word's own cost says only how common it is within its class,
 * so `searchCost` adds how readily that class begins a segment. Endings and particles are all kept.
 */
export function chooseWords({ words, classNames, connect, kanjiByReading }, noun) {
  const openers = [0, ...classNames.flatMap((name, id) => (PARTICLE.test(name) ? [id] : []))];
  const openingCosts = classNames.map((_, left) => Math.min(...openers.map((right) => connect(right, left))));
  const isBound = classNames.map((name) => BOUND_FORM.test(name));
  const boundCost = 2 * openingCosts[noun];
  const searchCostOf = ({ cost, left }) =>
    cost + Math.min(openingCosts[left], isBound[left] ? boundCost : Infinity);
  const priceOf = ({ searchCost, reading }) => searchCost + COST_PER_KANA * reading.length;
  const chosen = words
    .filter(({ reading }) => ALL_KANA.test(reading))
    .map((word) => ({ ...word, searchCost: searchCostOf(word) }))
    .sort((a, b) => priceOf(a) - priceOf(b))
    .filter((word, rank) => rank < WORD_COUNT || (isBound[word.left] && word.left === word.right));

  const present = new Set(chosen.map(({ reading, text }) => `${reading} ${text}`));
  const singles = [...kanjiByReading, ...SIGNS]
    .filter(([reading]) => ALL_KANA.test(reading))
    .flatMap(([reading, characters]) =>
      [...characters].map((text, place) => ({
        reading,
        text,
        left: noun,
        right: noun,
        cost: SINGLE_KANJI_COST + place / 8,
        searchCost: SINGLE_KANJI_COST + place / 8 + openingCosts[noun],
      })),
    );
  return chosen.concat(singles.filter(({ reading, text }) => !present.has(`${reading} ${text}`)));
}
