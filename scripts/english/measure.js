// Measures the shipped model and today's weights on text that the model has never seen.
import { createFileDictionaries } from '../../test/fileDictionaries';
import { readHeldOut } from './corpus';
import { measureMisspellings, measureSentences, readMisspellings } from './quality';
import { readOwnLines } from './readLines';

const FINGERS = { spreadX: 0.32, spreadY: 0.2, seed: 20270104 };

const [folder] = process.argv.slice(2);
const bytes = createFileDictionaries().get('english');

console.table({
  messages: measureSentences(bytes, readOwnLines('tuning-messages.txt'), FINGERS),
  'new words': measureSentences(bytes, readOwnLines('tuning-new-words.txt'), FINGERS),
  ...(folder && { 'held-out corpus': measureSentences(bytes, readHeldOut(folder), FINGERS) }),
});
console.table({ misspellings: measureMisspellings(bytes, readMisspellings(), FINGERS) });
