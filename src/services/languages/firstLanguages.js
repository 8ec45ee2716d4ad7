import { LANGUAGES } from '../../typing/languages';

// Android still reports some languages by their withdrawn codes.
const ALIASES = { in: 'id', iw: 'he', nn: 'nb', no: 'nb', tl: 'fil' };
const TRADITIONAL_CHINESE = ['hant', 'tw', 'hk', 'mo'];
const STARTS_IN_LATIN = /^[A-ZÀ-ž]/;

function matchTag(tag) {
  const [primary, ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (primary === 'zh') {
    const isTraditional =
      !subtags.includes('hans') && subtags.some((subtag) => TRADITIONAL_CHINESE.includes(subtag));
    return { code: isTraditional ? 'zh-Hant' : 'zh-Hans' };
  }
  if (primary === 'sr' && subtags.includes('latn')) return { code: 'sr', layout: 'latin' };
  return { code: ALIASES[primary] ?? primary };
}

/**
 * What is on in a fresh install: the first of the device's language tags that we have, or English.
 * English joins a language of another script, which could not type an address or a user name alone.
 */
export function firstLanguages(deviceTags) {
  const english = { code: 'en' };
  const first = deviceTags.map(matchTag).find(({ code }) => LANGUAGES[code]) ?? english;
  const hasLatin = first.layout === 'latin' || STARTS_IN_LATIN.test(LANGUAGES[first.code].nativeName);
  return hasLatin ? [first] : [first, english];
}
