import { key, resultAfter, textAfter } from '../../../../test/typing';

const ROMAJI = { languages: ['ja', 'en'], layouts: { ja: 'qwerty' } };

test('a last n becomes ん when the user turns to something else', async () => {
  expect(await textAfter(ROMAJI, 'nihon', key('language'))).toBe('にほん‸');
  expect(await textAfter(ROMAJI, 'nihon', { insert: '👍' })).toBe('にほん👍‸');
});

test('a reading that the cursor has left is not touched', async () => {
  expect(await textAfter(ROMAJI, 'nihon', { cursor: 1 })).toBe('に‸ほn');
});

test('the first tone leaves no mark behind', async () => {
  expect(await textAfter({ languages: ['zh-Hant', 'en'] }, 'ㄊㄚ ', key('language'))).toBe('ㄊㄚ‸');
});

test('a doubled consonant is っ before its vowel comes', async () => {
  expect(await textAfter(ROMAJI, 'kitt')).toBe('きっt‸');
  expect(await textAfter(ROMAJI, 'www')).toBe('www‸');
  expect(await textAfter(ROMAJI, 'kittemacchamatcha')).toBe('きってまっちゃまっちゃ‸');
});

test.each(['1回', '１回'])('a Japanese pick with a digit, %s, is not learned', async (pick) => {
  expect((await resultAfter(ROMAJI, 'ikkai', { pick })).learned).toEqual([]);
});

test.each([{ languages: ['vi'] }, { languages: ['zh-Hans'] }, ROMAJI])(
  'an email address is typed as it is in $languages',
  async (scenario) => {
    const field = { type: 'email' };
    expect(await textAfter({ ...scenario, field }, 'test-1@mail.com')).toBe('test-1@mail.com‸');
  },
);

test('a Korean name can still be written in an email field', async () => {
  expect(await textAfter({ languages: ['ko'], field: { type: 'email' } }, 'ㄱㅣㅁ')).toBe('김‸');
});
