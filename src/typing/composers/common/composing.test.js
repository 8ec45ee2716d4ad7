// What every composer that holds text in hand must do.
import * as fc from 'fast-check';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { replay, withPhone } from '../../../../scripts/replay/replay';
import { BACKSPACE, ENTER, scenarioIn } from '../../../../test/languages';

// The keys of a word in hand, what they show, one more key, what that shows alone, and keys to mash.
const COMPOSERS = [
  ['ko', 'twoSet', 'ㅎㅏㄴ', '한', 'ㅏ', 'ㅏ', 'ㄱㄹㅂㅅㅇㅏㅗㅣㄲ'],
  ['vi', 'telex', 'vieet', 'viêt', 'j', 'j', 'aoeuiwdsfjngtq'],
  ['ja', 'qwerty', 'kak', 'かk', 'a', 'あ', 'aiunkysht'],
  ['ja', '12key', 'かさ', 'かさ', 'さ', 'さ', 'あかしつんがっー'],
  ['zh-Hans', 'pinyin', 'nih', 'nih', 'a', 'a', "nihaozgxuv'"],
  ['zh-Hant', 'zhuyin', 'ㄋㄧ', 'ㄋㄧ', 'ㄏ', 'ㄏ', 'ㄋㄧㄏㄠㄕˇˋ˙'],
];

describe.each(COMPOSERS)('%s on %s', (code, layout, keys, shown, next, nextShown, mashed) => {
  const scenario = scenarioIn(code, layout);
  const textAfter = async (...details) => (await replay(scenario(...details))).text;

  test('leaves the word as it stands when the cursor moves', async () => {
    expect(await textAfter([keys, { cursor: 0 }, next])).toBe(`${nextShown}‸${shown}`);
  });

  test('does not take the word up again after a language switch', async () => {
    const steps = [keys, { key: 'language' }, { wait: 1000 }, { key: 'language' }, next];
    expect(await textAfter(steps, { languages: [code, 'de'] })).toBe(`${shown}${nextShown}‸`);
  });

  test('carries nothing into another field, or into one that the app has cleared', async () => {
    expect(await textAfter([keys, { focus: {} }, next])).toBe(`${nextShown}‸`);
    expect(await textAfter([keys, { appSets: '‸' }, next])).toBe(`${nextShown}‸`);
  });

  test('keeps the word before an emoji', async () => {
    expect(await textAfter([keys, { insert: '🙂' }, next])).toBe(`${shown}🙂${nextShown}‸`);
  });

  test('replaces a selection', async () => {
    expect(await textAfter([keys], { field: { text: '1«23»4' } })).toBe(`1${shown}‸4`);
  });

  test('deletes through the word and into the text before it', async () => {
    expect(await textAfter([keys, { key: 'backspace', times: 12 }], { field: { text: '12‸3' } })).toBe('‸3');
  });

  test('writes the same in late and unreadable apps, never fails, and spares the text after the cursor', () => {
    const step = fc.oneof(
      { weight: 6, arbitrary: fc.constantFrom(...mashed) },
      fc.constantFrom(' ', '1', BACKSPACE, BACKSPACE, ENTER),
    );
    const run = (steps, app) =>
      withPhone(scenario([], { field: { text: '‸end', app } }), async (phone) => {
        const notices = [];
        phone.services.notices.subscribe((notice) => notices.push(notice));
        await phone.run(...scenario(steps).steps);
        expect(notices).toEqual([]);
        return (await phone.result()).text;
      });
    return fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 24 }), async (steps) => {
        const text = await run(steps, 'prompt');
        expect(text).toMatch(/‸end$/);
        expect(await run(steps, 'late')).toBe(text);
        expect(await run(steps, 'unreadable')).toBe(text);
      }),
      { seed: 8, numRuns: 40 },
    );
  });

  test.each([
    ['missing', null],
    ['damaged', new Uint8Array(64)],
  ])('still types when the dictionary is %s', async (_, bytes) => {
    const dictionaries = { get: () => bytes, load: async () => bytes };
    expect((await replay(scenario([keys, ENTER]), { dictionaries })).text).toContain(shown);
  });
});

test('the dictionaries keep to their sizes', () => {
  const sizeOf = (name) => statSync(join(__dirname, `../../../../assets/dictionaries/${name}.bin`)).size;
  expect(sizeOf('japanese')).toBeLessThanOrEqual(12e6);
  expect(sizeOf('pinyin') + sizeOf('zhuyin')).toBeLessThanOrEqual(5e6);
});
