// A syllable is { letters, tone }: its lower-case letters with their shapes (â, ư, đ), and a combining tone mark or ''.

export const TONES = { s: '\u0301', f: '\u0300', r: '\u0309', x: '\u0303', j: '\u0323' };
const TONE_MARKS = /[\u0300\u0301\u0303\u0309\u0323]/g;

// Beside the standard ones: z and dz of informal writing, and kr and a final k of place names.
const ONSET = 'ngh|ch|dz|gh|gi|kh|kr|ng|nh|ph|qu|th|tr|[bcdđghklmnpqrstvxz]';
const PARTS = new RegExp(`^(${ONSET})?([aăâeêioôơuưy]*)(ch|ng|nh|[cmnptk])?$`);
const STOP = /^[cptk]/;
const SHAPED = /[ăâêôơư](?!.*[ăâêôơư])/;

const NUCLEI = new Set(
  `a ă â e ê i o ô ơ u ư y ai ao au ay âu ây eo êu ia iê iêu iu oa oă oai oao oay oe oeo oi ôi ơi oo
   ua uâ uây uê ui uô uôi uơ uy uya uyê uyu ưa ưi ươ ươi ươu ưu yê yêu yu`.split(/\s+/),
);

const BARE = { ă: 'a', â: 'a', ê: 'e', ô: 'o', ơ: 'o', ư: 'u' };
export const bare = (vowels) => vowels.replace(/[ăâêôơư]/g, (vowel) => BARE[vowel]);
const BARE_NUCLEI = new Set([...NUCLEI].map(bare));

export const isNucleus = (vowels) => NUCLEI.has(vowels);

/** Splits letters that can still become a Vietnamese syllable into { onset, nucleus, coda }; otherwise null. */
export function parse(letters) {
  const match = PARTS.exec(letters);
  if (!match) return null;
  const [, onset = '', nucleus, coda = ''] = match;
  if (onset === 'gi' && !nucleus) return { onset: 'g', nucleus: 'i', coda };
  const isPossible = nucleus ? BARE_NUCLEI.has(bare(nucleus)) : !coda;
  return isPossible ? { onset, nucleus, coda } : null;
}

export function isVietnamese({ letters, tone }) {
  const parts = parse(letters);
  return parts !== null && (!STOP.test(parts.coda) || ['', TONES.s, TONES.j].includes(tone));
}

/** The tone stands on the last shaped vowel, else before the coda, else on the last vowel but one (hòa, thúy). */
function tonePosition({ onset, nucleus, coda }) {
  const shaped = nucleus.search(SHAPED);
  if (shaped >= 0) return onset.length + shaped;
  return onset.length + Math.max(0, nucleus.length - (coda ? 1 : 2));
}

/** `capitals` says for each letter whether it is upper case. */
export function write({ letters, tone }, capitals) {
  let syllable = letters;
  // Letters that follow a whole syllable, as in a drawn-out "quáaa", leave its tone where it is.
  while (tone && !parse(syllable)) syllable = syllable.slice(0, -1);
  const toneAt = tone ? tonePosition(parse(syllable)) : -1;
  return [...letters]
    .map(
      (letter, index) => (capitals[index] ? letter.toUpperCase() : letter) + (index === toneAt ? tone : ''),
    )
    .join('')
    .normalize('NFC');
}

export function read(word) {
  const parts = word.toLowerCase().normalize('NFD');
  return {
    letters: parts.replace(TONE_MARKS, '').normalize('NFC'),
    tone: parts.match(TONE_MARKS)?.[0] ?? '',
  };
}
