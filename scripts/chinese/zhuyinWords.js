import { Converter } from 'opencc-js';
import { pinyin, polyphonic } from 'pinyin-pro';
import { pinyinToZhuyin } from 'pinyin-zhuyin';
import { FIRST_TONE } from '../../src/typing/composers/chinese/zhuyin';
import { OTHER_FORMS, TAIWAN_READINGS } from './taiwan';

const NUMBERED = { toneType: 'num', type: 'array', toneSandhi: false };
const OTHER_READING_SHARE = 0.05;
const OTHER_FORM_SHARE = 0.2;
const IRREGULAR = { yo: 'ㄧㄛ', n: 'ㄣ', ng: 'ㄣ' };
const TONE_MARKS = ['˙', FIRST_TONE, 'ˊ', 'ˇ', 'ˋ'];

const toTaiwanForms = Converter({ from: 'cn', to: 'tw' });
const toTaiwanWords = Converter({ from: 'cn', to: 'twp' });
const toMainlandForms = Converter({ from: 'tw', to: 'cn' });

// 台 is the everyday form, and OpenCC gives the formal one.
const everyday = (text) => text.replace(/臺/g, '台');
const toneless = (numbered) => numbered.slice(0, -1).replace('üe', 'ue').replace('ü', 'v');

/** One syllable such as "nü3" in Zhuyin with its tone mark, or null if Zhuyin cannot spell it. */
function toZhuyin(numbered) {
  const [sounds, tone] = [numbered.slice(0, -1), numbered.slice(-1)];
  const spelled = IRREGULAR[sounds] ?? pinyinToZhuyin(`${sounds}1`);
  return /^[ㄅ-ㄩ]+$/.test(spelled) && TONE_MARKS[tone] ? spelled + TONE_MARKS[tone] : null;
}

/** For each character, its toned readings that agree with Rime's syllable, the one for this word first. */
function tonesOf({ text, syllables }) {
  const inWord = pinyin(text, NUMBERED);
  const all = polyphonic(text, NUMBERED);
  return syllables.map((syllable, index) => {
    const readings = [inWord[index], ...(all[index] ?? [])];
    return [...new Set(readings.filter((reading) => reading && toneless(reading) === syllable))];
  });
}

function* wordsFor(row) {
  const { weight } = row;
  const tones = tonesOf(row);
  const readings = tones.map(([first]) => first ?? '');
  const formal = toTaiwanForms(row.text);
  const text = everyday(formal);
  yield { text, readings, weight };
  yield { text: formal, readings, weight: weight * OTHER_FORM_SHARE };

  const characters = [...text];
  if (characters.length === 1) {
    if (OTHER_FORMS[text]) yield { text: OTHER_FORMS[text], readings, weight: weight * OTHER_READING_SHARE };
    for (const other of tones[0].slice(1))
      yield { text, readings: [other], weight: weight * OTHER_READING_SHARE };
    return;
  }
  // One simplified character may stand for several (发 for 發 and 髮), and only words show the rarer ones.
  for (const [index, character] of characters.entries()) {
    yield { text: character, readings: [readings[index]], weight: weight * OTHER_READING_SHARE };
  }
  const local = everyday(toTaiwanWords(row.text));
  if (local !== text) yield { text: local, readings: pinyin(toMainlandForms(local), NUMBERED), weight };
}

/** The word again for each character that Taiwan reads otherwise. */
function* withTaiwanReadings(word) {
  yield word;
  const characters = [...word.text];
  const readings = word.readings.map(
    (reading, index) => TAIWAN_READINGS[characters[index] + reading] ?? reading,
  );
  if (readings.join() !== word.readings.join()) yield { ...word, readings };
}

/** Rime's Simplified words in Taiwan's forms, with tones, by Zhuyin spelling. */
export function zhuyinWords(rows) {
  return rows
    .flatMap((row) => [...wordsFor(row)])
    .flatMap((word) => [...withTaiwanReadings(word)])
    .map(({ text, readings, weight }) => ({ text, weight, syllables: readings.map(toZhuyin) }))
    .filter(({ syllables }) => syllables.every(Boolean));
}
