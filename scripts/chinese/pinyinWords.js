import { SYLLABLE_BREAK } from '../../src/typing/composers/chinese/pinyin';

// Written 嗯 n and 呣 m, these would take every typed initial for a whole syllable.
const WITHOUT_VOWEL = /^(hm|m|n|ng)$/;

/** Words by Pinyin spelling. 略 is typed as both lue and lve, and 嗯 as en. */
export function pinyinWords(rows) {
  return rows.flatMap(({ text, syllables, weight }) => {
    const spelled = syllables.map((syllable) => (/^ng?$/.test(syllable) ? 'en' : syllable));
    if (spelled.some((syllable) => WITHOUT_VOWEL.test(syllable))) return [];
    const withV = spelled.map((syllable) => syllable.replace(/^([ln])ue$/, '$1ve'));
    return [spelled, withV].map((spelling) => ({
      text,
      weight,
      syllables: spelling.map((syllable) => syllable + SYLLABLE_BREAK),
    }));
  });
}
