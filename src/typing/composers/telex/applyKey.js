import { TONES, bare, isNucleus, parse } from './syllable';

const CIRCUMFLEX = { a: 'â', e: 'ê', o: 'ô' };
// What w makes of the start of a nucleus, tried in this order.
const HORNS = [
  ['uo', 'ươ'],
  ['ua', 'ưa'],
  ['oa', 'oă'],
  ['a', 'ă'],
  ['o', 'ơ'],
  ['u', 'ư'],
];
const OPEN_UO_ONSETS = ['h', 'kh', 'th'];

function withCircumflex({ nucleus }, key) {
  const shaped = bare(nucleus).replace(key, CIRCUMFLEX[key]);
  return shaped.includes(CIRCUMFLEX[key]) ? shaped : null;
}

function withHorn({ onset, nucleus, coda }) {
  const vowels = bare(nucleus);
  if (vowels === 'uo' && !coda && nucleus[0] === 'u' && OPEN_UO_ONSETS.includes(onset)) return 'uơ';
  const horn = HORNS.find(([start]) => vowels.startsWith(start));
  return horn ? vowels.replace(...horn) : null;
}

/**
 * The syllable after one lower-case key. A mark's key may come anywhere after its letter, and
 * a second press takes the mark off and types the key (`undone`). Any other key is one more letter.
 */
export function applyKey({ letters, tone, loneW }, key) {
  const parts = parse(letters);
  const undo = (plain, keptTone = tone) => ({ letters: plain + key, tone: keptTone, undone: true });
  const asLetter = { letters: letters + key, tone };
  if (!parts) return asLetter;
  const { onset, nucleus, coda } = parts;

  if (nucleus && TONES[key]) return tone === TONES[key] ? undo(letters, '') : { letters, tone: TONES[key] };
  if (key === 'z' && tone) return { letters, tone: '' };
  if (key === 'd' && onset === 'd') return { letters: `đ${letters.slice(1)}`, tone };
  if (key === 'd' && onset === 'đ') return undo(`d${letters.slice(1)}`);
  if (key === 'w' && loneW) return undo(letters.slice(0, -1));
  if (key === 'w' && (letters === 'gi' || !nucleus)) return { letters: `${letters}ư`, tone, loneW: true };

  const shaped = key === 'w' ? withHorn(parts) : CIRCUMFLEX[key] && withCircumflex(parts, key);
  if (shaped === nucleus) return undo(onset + bare(nucleus) + coda);
  if (isNucleus(shaped)) return { letters: onset + shaped + coda, tone };

  // Once anything follows the pair, both of its vowels have the horn: "thuown" and "dduwon" need no second w.
  const closed = letters.replace(/(ưo|uơ)$/, 'ươ') + key;
  return onset !== 'qu' && parse(closed) ? { letters: closed, tone } : asLetter;
}
