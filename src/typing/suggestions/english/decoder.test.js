import * as fc from 'fast-check';
import { createFileDictionaries } from '../../../../test/fileDictionaries';
import { measureMisspellings, measureSentences, readMisspellings } from '../../../../scripts/english/quality';
import { readOwnLines } from '../../../../scripts/english/readLines';
import { letterGridOf } from '../../layouts/letterGrid';
import { sampleGeometry } from '../../layouts/sampleGeometry';
import { openContainer } from '../container';
import { openDecoder } from './decoder';
import { FORMAT } from './format';
import { openLanguageModel } from './languageModel';
import { openLexicon } from './lexicon';

const bytes = createFileDictionaries().get('english');
const sections = openContainer(bytes, FORMAT);
const lexicon = openLexicon(sections);
const { letterKeys } = letterGridOf(sampleGeometry(400));

test('the model fits in 8 MB', () => {
  expect(bytes.length).toBeLessThanOrEqual(8e6);
});

test('every word is found by its own spelling', () => {
  const lost = Array.from({ length: lexicon.size }, (_, id) => id).filter(
    (id) => lexicon.find(lexicon.spell(id)) !== id,
  );
  expect(lost).toEqual([]);
});

test('words keep their capitals, apostrophes and accents', () => {
  const spellings = ['iphone', 'london', 'i’ll', 'piñata', 'tv'].map((word) =>
    lexicon.spell(lexicon.find(word)),
  );
  expect(spellings).toEqual(['iPhone', 'London', "I'll", 'piñata', 'TV']);
});

test.each(['of the', 'I am', 'purple giraffe'])('the probabilities after "%s" sum to about one', (words) => {
  const ids = words.split(' ').map(lexicon.find);
  const context = openLanguageModel(sections).after(...ids);
  let sum = 0;
  for (let id = 0; id < lexicon.size; id++) sum += Math.exp(-context.cost(id));
  expect(sum).toBeGreaterThan(0.85);
  expect(sum).toBeLessThan(1.15);
});

test('a search carried from key to key agrees with one made afresh', () => {
  const carried = openDecoder(bytes);
  const decode = (decoder, text) =>
    decoder.decode({
      word: { text, before: 'in the ', startsSentence: false },
      points: [],
      letterKeys,
      passed: [],
      personal: null,
      forgotten: [],
      corrects: true,
    });
  const keystrokes = fc.array(fc.constantFrom(...'aeiostnrhb<<'), { maxLength: 14 });
  const agrees = (keys) => {
    let text = '';
    for (const key of keys) {
      text = key === '<' ? text.slice(0, -1) : text + key;
      decode(carried, text);
    }
    expect(decode(carried, text)).toEqual(decode(openDecoder(bytes), text));
  };
  fc.assert(fc.property(keystrokes, agrees), { seed: 4, numRuns: 100 });
});

describe('the correction', () => {
  const decoder = openDecoder(bytes);
  const correctionOf = (before, text) =>
    decoder.decode({
      word: { text, before, startsSentence: false },
      points: [],
      letterKeys,
      passed: [],
      personal: null,
      forgotten: [],
      corrects: true,
    }).correction;

  test.each([
    ['mends two taps on the wrong keys in a short word', 'thanks for ', 'yhr', 'the'],
    ['leaves a rare word whose keys were hit squarely', 'ok ', 'np', null],
    ['blames the finger before the spelling in a short word', 'I think ', 'hw', 'he'],
    ['does not split a new word into an unlikely pair', 'we met the ', 'brickmakers', null],
  ])('%s', (_, before, text, correction) => {
    expect(correctionOf(before, text)).toBe(correction);
  });
});

test('quality holds on text that the model has not seen', () => {
  const fingers = { spreadX: 0.32, spreadY: 0.2, seed: 20270104 };
  const sentences = measureSentences(bytes, readOwnLines('tuning-messages.txt'), fingers);
  expect(sentences.keystrokesSaved).toBeGreaterThan(55);
  expect(sentences.nextWord).toBeGreaterThan(32);
  expect(sentences.wordErrors).toBeLessThan(1.5);
  expect(sentences.falseCorrections).toBeLessThan(0.3);
  const misspellings = measureMisspellings(bytes, readMisspellings(), fingers);
  expect(misspellings.misspellingsOffered).toBeGreaterThan(95);
  expect(misspellings.misspellingsFixed).toBeGreaterThan(90);
});

test('quality holds for low and for sloppy fingers', () => {
  const errorsWith = (fingers) =>
    measureSentences(bytes, readOwnLines('tuning-messages.txt'), { ...fingers, seed: 20270104 }).wordErrors;
  expect(errorsWith({ spreadX: 0.32, spreadY: 0.2, down: 0.12 })).toBeLessThan(1.5);
  expect(errorsWith({ spreadX: 0.4, spreadY: 0.28 })).toBeLessThan(3);
});
