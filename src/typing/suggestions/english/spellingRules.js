// How English gets misspelt, as general rules of letters and sounds. No rule names a word.
import { EDGE } from './format';
import { letterAt } from './text';
import { SLIP } from './weights';

const VOWELS = 'aeiouy';
const LIKELIEST_VOWEL_PAIRS = 'ae ei ai iy';
const ALIKE_SOUNDS = 'cs ck sz gj mn dt bp fv kq cq cg gk sx cx ct st uw lr';

// The second letter is silent, or barely heard, after the first.
const SILENT_AFTER =
  'ch gh rh wh th ph xh sc xc ac ck dg ig mb mn gn rn nm ps ar er ur or ns nt st ct pt nd al ul';

// Spellings of one sound. Any of a group may be written for another.
const SAME_SOUND = [
  'f ph gh',
  'sh ti ci ssi si ch',
  'shun tion sion',
  'ch tch t',
  'x ks cs cks cc ct',
  'k ck ch que',
  'kw qu cqu',
  'j dg',
  's sc ps ce',
  'ite ight',
  'o ough ow oa eau',
  'oo ew ue u ou',
  'ee ea ie ei i y',
  'a ai ay ei eigh',
  'aw au augh ough',
  'uff ough',
  'le al el',
  'us ous ious',
  'n kn gn',
  'r wr',
];

export const TABLE_WIDTH = 32;

const letters = (text) => [...text].map((_, at) => letterAt(text, at));
const isVowel = (letter) => VOWELS.includes(String.fromCharCode(97 + letter));

function tabulate(costOf) {
  return Array.from({ length: TABLE_WIDTH * TABLE_WIDTH }, (_, cell) => {
    const second = cell % TABLE_WIDTH;
    return second < EDGE ? costOf(Math.floor(cell / TABLE_WIDTH), second) : Infinity;
  });
}

function pairsIn(list) {
  const cells = new Set(list.split(' ').map((pair) => letterAt(pair, 0) * TABLE_WIDTH + letterAt(pair, 1)));
  return (first, second) => cells.has(first * TABLE_WIDTH + second);
}

function listRespellings() {
  const byLastLetter = Array.from({ length: EDGE }, () => []);
  for (const group of SAME_SOUND.map((spellings) => spellings.split(' '))) {
    for (const typed of group) {
      const others = group.filter((meant) => meant !== typed && meant.length + typed.length > 2);
      byLastLetter[letterAt(typed, typed.length - 1)].push(
        ...others.map((meant) => ({
          typed,
          span: typed.length,
          meant: letters(meant),
          cost: SLIP.respelling,
        })),
      );
    }
  }
  return byLastLetter;
}

export function createSpellingRules() {
  const [likeliest, alike, silent] = [LIKELIEST_VOWEL_PAIRS, ALIKE_SOUNDS, SILENT_AFTER].map(pairsIn);
  return {
    /** By typed letter, then meant letter. */
    wrong: tabulate((typed, meant) => {
      if (likeliest(typed, meant) || likeliest(meant, typed)) return SLIP.alikeVowel;
      if (isVowel(typed) && isVowel(meant)) return SLIP.wrongVowel;
      return alike(typed, meant) || alike(meant, typed) ? SLIP.alikeSound : SLIP.wrongLetter;
    }),

    /** By the meant letter before, then the one left out. */
    missing: tabulate((before, letter) => {
      if (before === EDGE) return SLIP.missingLetter + SLIP.atFirstLetter;
      if (before === letter) return SLIP.missingDouble;
      if (isVowel(letter)) return SLIP.missingVowel;
      return silent(before, letter) ? SLIP.missingSilent : SLIP.missingLetter;
    }),

    /** By the typed letter before, then the one too many. */
    extra: tabulate((before, letter) => {
      if (before === EDGE) return SLIP.extraLetter + SLIP.atFirstLetter;
      if (before === letter) return SLIP.extraDouble;
      if (letter === letterAt('e', 0)) return SLIP.extraE;
      return isVowel(letter) ? SLIP.extraVowel : SLIP.extraLetter;
    }),

    /** By the two letters as typed. */
    swapped: tabulate((first, second) => (isVowel(first) && isVowel(second) ? SLIP.vowelSwap : SLIP.swap)),

    /** By the last typed letter. */
    respellings: listRespellings(),
  };
}
