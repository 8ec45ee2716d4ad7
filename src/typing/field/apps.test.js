// A misbehaving app must end with the text that a well-behaved one would have.
import { withPhone } from '../../../scripts/replay/replay';
import { key, textAfter } from '../../../test/typing';

const TWELVE_KEYS = { layouts: { en: '12key' } };
const ROMAJI = { languages: ['ja'], layouts: { ja: 'qwerty' } };
const [KOREAN, TELEX, PINYIN] = ['ko', 'vi', 'zh-Hans'].map((code) => ({ languages: [code] }));
const SENTENCES = { field: { caps: 'sentences' } };
const CLEAR = { appSets: '‸' };
const PAUSE = { wait: 600 };

const SCENARIOS = [
  ['a period after a slow second space', {}, ['yes ', PAUSE, ' '], 'yes. ‸'],
  ['the period taken back after a pause', {}, ['yes  ', PAUSE, key('backspace')], 'yes ‸'],
  ['a picked word', {}, ['tomo', { pick: 'tomorrow' }], 'tomorrow ‸'],
  ['multi-tap', TWELVE_KEYS, [key('abc', 2), PAUSE, key('abc'), key('def', 2)], 'ce‸'],
  ['Telex marks', TELEX, ['vie', PAUSE, 'etj'], 'việt‸'],
  ['romaji', ROMAJI, ['k', PAUSE, 'ana'], 'かな‸'],
  ['Pinyin', PINYIN, ['nihao '], '你好‸'],
  ['a syllable left behind by the cursor', KOREAN, ['ㅎㅏ', { cursor: 0 }, 'ㄴㅏ'], '나‸하'],
  ['a reading left behind by the cursor', ROMAJI, ['kana', { cursor: 0 }, 'a'], 'あ‸かな'],
  ['a syllable that was sent', KOREAN, ['ㅎㅏ', CLEAR, 'ㄴㅏ'], '나‸'],
  ['a reading replaced by text as long', PINYIN, ['ni', { appSets: '12‸' }, 'hao '], '12好‸'],
  ['a syllable after a slide past the end', KOREAN, [{ slide: 1 }, 'ㄴㅗ'], '노‸'],
  ['multi-tap after an arrow past the end', TWELVE_KEYS, [key('right'), key('abc', 2)], 'b‸'],
  ['a capital in a cleared field', SENTENCES, ['hi', CLEAR, 'yo'], 'Yo‸'],
  ['a capital asked for in a cleared field', SENTENCES, ['hi', CLEAR, 'Yo'], 'Yo‸'],
  ['no capital in mid-word', SENTENCES, ['go. ', { cursor: 1 }, 'a'], 'Ga‸o. '],
  ['a slide through Hebrew', { languages: ['he'] }, ['שלום', { cursor: 2 }, { slide: -1 }], 'שלו‸ם'],
  ['a slide from where the cursor was put', {}, ['hello', { cursor: 2 }, { slide: 1 }], 'hel‸lo'],
];

describe.each(['prompt', 'late', 'uppercases', 'unreadable'])('in the %s app', (app) => {
  test.each(SCENARIOS)('%s', async (_, scenario, steps, text) => {
    const field = { ...scenario.field, app };
    expect(await textAfter({ ...scenario, field }, ...steps)).toBe(
      app === 'uppercases' ? text.toUpperCase() : text,
    );
  });
});

test('a pick replaces the word that the cursor has moved to, before the app reports it', async () => {
  const field = { app: 'late', text: 'the cat‸' };
  expect(await textAfter({ field }, { cursor: 2 }, { pick: 'this' })).toBe('this ‸cat');
});

test('an app that reports quickly is not read as a finger lands', async () => {
  await withPhone({ steps: [{ type: 'a' }, PAUSE] }, async (phone) => {
    const { reads } = phone.simulation;
    await phone.run({ down: 'b' });
    expect(phone.simulation.reads).toBe(reads);
  });
});

test('the cursor never stops inside an emoji that a read has cut', async () => {
  const families = (count) => '👨‍👩‍👧'.repeat(count);
  const scenario = { premium: true, settings: { arrowRow: true }, field: { text: `‸a${families(80)}` } };
  expect(await textAfter(scenario, key('right', 65))).toBe(`a${families(64)}‸${families(16)}`);
});

test('a terminal gets its arrow keys, wherever it once said that its cursor was', async () => {
  const field = { type: 'terminal', text: '‸abc' };
  expect(await textAfter({ field }, { cursor: 3 }, { slide: -1 })).toBe('ab‸c');
});
