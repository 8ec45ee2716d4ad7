import { toKana } from 'wanakana';

/** What the 12-key layout's voicing key types. */
export const VOICING_KEY = '゛';

export const ALL_KANA = /^[ぁ-ゖー]+$/;
const PENDING_ROMAJI = /[a-z]+$/;
// wanakana waits for the vowel before it makes っ of these. A run of w is laughter, and stays.
const DOUBLED_CONSONANT = /([b-df-hj-mp-tvx-z])\1$/;
const ROMAJI = {
  IMEMode: true,
  customKanaMapping: {
    dzu: 'づ',
    tcha: 'っちゃ',
    tchi: 'っち',
    tcho: 'っちょ',
    tchu: 'っちゅ',
    wye: 'ゑ',
    wyi: 'ゐ',
  },
};

const VOICING_CYCLES =
  `あぁ いぃ うぅゔ えぇ おぉ かが きぎ くぐ けげ こご さざ しじ すず せぜ そぞ ただ ちぢ つっづ てで とど
  はばぱ ひびぴ ふぶぷ へべぺ ほぼぽ やゃ ゆゅ よょ わゎ`.split(/\s+/);

/** Takes the last kana to its next form: small, voiced, half-voiced, and round again. */
export function voiceLast(reading) {
  const last = reading.slice(-1);
  const cycle = last && VOICING_CYCLES.find((forms) => forms.includes(last));
  return cycle ? reading.slice(0, -1) + cycle[(cycle.indexOf(last) + 1) % cycle.length] : reading;
}

/** A last n can no longer begin な or にゃ. */
export const closeRomaji = (reading) => reading.replace(/n$/, 'ん');

/** The part of a reading that can be converted: all but the consonants that wait for their vowel. */
export const convertible = (reading) => closeRomaji(reading).replace(PENDING_ROMAJI, '');

/** Lower-case letters are romaji. Capitals, like everything else, stay what they are. */
export function addKey(reading, key) {
  if (key === "'" && reading.endsWith('n')) return closeRomaji(reading);
  if (!/^[a-z]$/.test(key)) return closeRomaji(reading) + (key === '-' ? 'ー' : key);
  return (reading + key).replace(PENDING_ROMAJI, (romaji) =>
    toKana(romaji, ROMAJI).replace(DOUBLED_CONSONANT, 'っ$1'),
  );
}

/** Unlike wanakana's, this changes nothing but hiragana, and is quick enough for whole candidate lists. */
export const toKatakana = (text) =>
  text.replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + 0x60));
