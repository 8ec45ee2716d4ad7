import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { formOf } from '../../src/typing/suggestions/english/form';
import { Flag } from '../../src/typing/suggestions/english/format';
import { capitalise, fold, isCapitalised, keysOf } from '../../src/typing/suggestions/english/text';
import { readLines, readOwnLines } from './readLines';

const BRITISH_LISTS =
  /^(british|british_z|british_variant_1|canadian)-(words|upper)\.(10|20|35|40|50|55|60)$/;
const BRITISH_SHARE = 0.03;
const COMMON_NAME = 1500;
const POSSESSIVE_SHARE = 0.04;
const TO_AMERICAN = [
  [/our/, 'or'],
  [/([iy])s(e|ing|ation)/, '$1z$2'],
  [/re(s?)$/, 'er$1'],
  [/ll/, 'l'],
  [/ence/, 'ense'],
  [/[ao]e/, 'e'],
  [/ogue/, 'og'],
  [/mme/, 'm'],
  [/grey/, 'gray'],
];

const readOwnList = (name) => readOwnLines(name).map((line) => line.split(' '));

function readBritishForms(scowlFolder) {
  return readdirSync(scowlFolder)
    .filter((name) => BRITISH_LISTS.test(name))
    .sort()
    .flatMap((name) => readFileSync(join(scowlFolder, name), 'utf8').split('\n'))
    .filter((word) => /^[A-Za-z]+$/.test(word));
}

function describe({ casings, offensive }) {
  const ranked = [...casings].sort((a, b) => b[1] - a[1]);
  const frequency = ranked.reduce((sum, [, count]) => sum + count, 0);
  // Lower case is the safer form to offer: shift adds a capital, but nothing takes one away.
  const [text] = ranked.find(([form, count]) => !isCapitalised(form) && count > frequency / 4) ?? ranked[0];
  const keys = keysOf(text);
  const flags =
    formOf(text) |
    (ranked.length > 1 || /^I('|$)/.test(text) ? Flag.EITHER_CASE : 0) |
    ([keys, capitalise(keys), keys.toUpperCase()].includes(text) ? 0 : Flag.IRREGULAR) |
    (offensive ? Flag.OFFENSIVE : 0);
  return { text, keys, frequency, flags };
}

/** Every word as { text, keys, frequency (per billion), flags }, with its casings merged. */
export function readLexicon(folder, scowlFolder) {
  const words = new Map();
  function add(text, frequency, offensive) {
    const word = words.get(fold(text)) ?? { casings: new Map(), offensive: false };
    word.casings.set(text, Math.max(frequency, word.casings.get(text) ?? 0));
    word.offensive ||= offensive;
    words.set(fold(text), word);
  }

  for (const line of readLines(join(folder, 'words.tsv.xz')).slice(1)) {
    const [text, frequency, offensive] = line.split('\t');
    add(text, Number(frequency), offensive === '1');
  }
  for (const [frequency, ...texts] of readOwnList('added-words.txt')) {
    texts.forEach((text) => add(text, Number(frequency), false));
  }
  for (const text of readOwnList('offensive-words.txt').flat()) add(text, 1, true);
  for (const text of readBritishForms(scowlFolder).filter((form) => !words.has(fold(form)))) {
    const american = TO_AMERICAN.map((rule) => words.get(fold(text).replace(...rule))).find(Boolean);
    const frequency = american ? describe(american).frequency * BRITISH_SHARE : 1;
    add(text, Math.max(1, frequency), american?.offensive ?? false);
  }
  for (const { text, frequency, flags } of [...words.values()].map(describe)) {
    const isCommonName = flags === Flag.CAPITALISED && frequency >= COMMON_NAME && !text.endsWith('s');
    if (isCommonName && !words.has(fold(`${text}'s`))) add(`${text}'s`, frequency * POSSESSIVE_SHARE, false);
  }
  return [...words.values()].map(describe).filter((word) => word.keys);
}
