import { createTestStorage } from '../../../test/createTestServices';
import { createSimulatedClock } from '../../typing/simulation/simulatedClock';
import { createLearnedWords, PAGE_ROWS } from '.';

const NOW = Date.UTC(2027, 0, 4);
const DAY = 24 * 60 * 60 * 1000;

async function setUp() {
  const { database } = await createTestStorage();
  const clock = createSimulatedClock(NOW);
  const faults = { isFailing: false, post: jest.fn() };
  const transaction = (work) =>
    faults.isFailing ? Promise.reject(new Error('disk full')) : database.transaction(work);
  const start = () => createLearnedWords({ database: { ...database, transaction }, clock, notices: faults });
  const rows = () =>
    database.all('SELECT language, word, count, last_used FROM learned_words ORDER BY word', []);
  const wait = (ms) => clock.pass(ms, () => new Promise(setImmediate));
  return { start, rows, wait, faults };
}

test('a word is usable at once and stored a little later, with its count and last use', async () => {
  const { start, rows, wait } = await setUp();
  const english = start().open('en');
  english.learn("o'clock");
  english.learn("o'clock");
  expect(english.find("o'clock").count).toBe(2);
  expect(await rows()).toEqual([]);
  await wait(5000);
  expect(await rows()).toEqual([{ language: 'en', word: "o'clock", count: 2, last_used: NOW }]);
});

test('uses before the stored words arrive add to them, however many pages there are', async () => {
  const { start } = await setUp();
  const first = start();
  const words = Array.from({ length: PAGE_ROWS * 2 + 1 }, (_, index) => `word${index}`);
  words.forEach((word) => first.open('en').learn(word));
  await first.flush();

  const second = start();
  second.open('en').learn('word99');
  await second.flush();
  expect(words.filter((word) => second.open('en').find(word)?.count !== 1)).toEqual(['word99']);
  expect(second.open('en').find('word99').count).toBe(2);
});

test('unlearning the only use removes the record', async () => {
  const learnedWords = (await setUp()).start();
  learnedWords.open('en').learn('slip');
  learnedWords.open('en').unlearn('slip');
  expect(await learnedWords.list()).toEqual([]);
});

test('forgetting covers every casing, one language, and a restart', async () => {
  const { start, rows } = await setUp();
  const first = start();
  ['Quenby', 'quenby'].forEach((word) => first.open('en').learn(word));
  first.open('ja').learn('quenby');
  first.open('en').forget('QUENBY');
  await first.flush();
  expect(await rows()).toMatchObject([{ language: 'ja' }]);

  const english = start().open('en');
  await english.loaded;
  english.learn('Quenby');
  expect(english.variants('quenby')).toEqual([]);
});

test('readings are looked up by prefix, and recent use outweighs old use', async () => {
  const { start, wait } = await setUp();
  const japanese = start().open('ja');
  japanese.learn('橋', 'はし');
  japanese.learn('橋', 'はし');
  japanese.learn('花', 'はな');
  await wait(90 * DAY);
  japanese.learn('走る', 'はしる');
  expect(japanese.withReading('はし').map(({ word }) => word)).toEqual(['走る', '橋']);
});

test('a failed save is reported once, and nothing is lost', async () => {
  const { start, faults } = await setUp();
  const learnedWords = start();
  learnedWords.open('en').learn('kept');
  faults.isFailing = true;
  await learnedWords.flush();
  await learnedWords.flush();
  await expect(learnedWords.clear()).rejects.toThrow('disk full');
  expect(faults.post).toHaveBeenCalledTimes(1);
  faults.isFailing = false;
  expect(await learnedWords.list()).toEqual(['kept']);
});
