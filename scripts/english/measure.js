// Measures the shipped model and today's weights on text that the model has never seen.
import { createFileDictionaries } from '../../test/fileDictionaries';
import { readHeldOut } from './corpus';
import { measureMisspellings, measureSentences, readMisspellings } from './quality';
import { readOwnLines } from './readLines';

const FINGERS = { spreadX: 0.32, spreadY: 0.2, seed: 20270104 };
const OTHER_FINGERS = {
  tight: { spreadX: 0.25, spreadY: 0.15 },
  low: { down: 0.12 },
  sloppy: { spreadX: 0.4, spreadY: 0.28 },
};

const [folder] = process.argv.slice(2);
const bytes = createFileDictionaries().get('english');

const messages = readOwnLines('tuning-messages.txt');
const withOtherFingers = Object.entries(OTHER_FINGERS).map(([name, fingers]) => [
  `messages, ${name} fingers`,
  measureSentences(bytes, messages, { ...FINGERS, ...fingers }),
]);

console.table({
  messages: measureSentences(bytes, messages, FINGERS),
  ...Object.fromEntries(withOtherFingers),
  'new words': measureSentences(bytes, readOwnLines('tuning-new-words.txt'), FINGERS),
  ...(folder && { 'held-out corpus': measureSentences(bytes, readHeldOut(folder), FINGERS) }),
});
console.table({ misspellings: measureMisspellings(bytes, readMisspellings(), FINGERS) });
