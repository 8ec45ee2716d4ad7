import { openDecoder } from '../../src/typing/suggestions/english/decoder';
import { formOf } from '../../src/typing/suggestions/english/form';
import { createSentenceSplitter } from './corpus';
import { train } from './train';

const words = 'the a cat cats dog sat ran red Paris'
  .split(' ')
  .map((text) => ({ text, keys: text.toLowerCase(), frequency: 100, flags: formOf(text) }));
const LINES = ['The cat sat.', 'A cat ran.', 'The red dog ran, the cat sat.', 'A cat ran!'];

function trainOnLines() {
  const sentences = Array(10).fill(LINES).flat().flatMap(createSentenceSplitter(words));
  const corpus = sentences.map((tokens) => ({ source: 'messages', tokens, weight: 1 }));
  return train(words, corpus, { classes: 4, bigrams: 100, trigrams: 100 });
}

test('a trained model predicts from two words back and keeps casing', () => {
  const decoder = openDecoder(trainOnLines());
  const query = { points: [], letterKeys: [], passed: [], forgotten: [] };
  const predict = (before) => decoder.decode({ ...query, word: { text: '', before } }).words[0].text;
  expect([predict('the cat '), predict('a cat ')]).toEqual(['sat', 'ran']);
  expect(decoder.spellingOf('paris')).toBe('Paris');
});

test('training is repeatable', () => {
  expect(trainOnLines()).toEqual(trainOnLines());
});
