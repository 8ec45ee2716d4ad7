import { disassemble } from 'es-hangul';
import * as fc from 'fast-check';
import { replay } from '../../../../scripts/replay/replay';
import { BACKSPACE, ENTER, scenarioIn } from '../../../../test/languages';

const korean = scenarioIn('ko');
const textAfter = async (...steps) => (await replay(korean(steps))).text;

test.each([
  ['a final moves to the next syllable', 'ㅎㅏㄴㅏ', '하나'],
  ['half of a double final moves', 'ㄷㅏㄹㄱㅣ', '달기'],
  ['a tense final moves whole', 'ㅇㅣㅆㅓ', '이써'],
  ['ㄸ is never a final', 'ㅇㅣㄸㅏ', '이따'],
  ['vowels combine', 'ㄱㅗㅐㄴㅊㅏㄴㅎㅇㅏ', '괜찮아'],
  ['lone consonants and vowels stay apart', 'ㅋㅋㄱㅅ ㅠㅠ', 'ㅋㅋㄱㅅ ㅠㅠ'],
  ['a lone double vowel takes no final', 'ㅜㅓㅂㅏ', 'ㅝ바'],
  ['digits and punctuation close a syllable', 'ㄱㅏ3ㄴ,ㅏ', '가3ㄴ,ㅏ'],
])('%s', async (_, keys, text) => {
  expect(await textAfter(keys)).toBe(`${text}‸`);
});

test('backspace takes a jamo from the open syllable, and whole syllables before it', async () => {
  const after = (times) => textAfter('ㄱㅏㅂㅜㅔㄹㄱ', { ...BACKSPACE, times });
  expect(await Promise.all([1, 2, 3, 4, 5, 6].map(after))).toEqual([
    '가뷀‸',
    '가붸‸',
    '가부‸',
    '가ㅂ‸',
    '가‸',
    '‸',
  ]);
});

test('enter sends the message with its last syllable, at the first press', async () => {
  const result = await replay(korean(['ㄴㅔ', ENTER], { field: { action: 'send' } }));
  expect(result).toMatchObject({ text: '네‸', actions: ['send'], suggestions: [], learned: [] });
});

test('a sentence field does not shift the first consonant, and a double space ends the sentence', async () => {
  expect((await replay(korean(['ㄱㅏ  ㅈㅏ'], { field: { caps: 'sentences' } }))).text).toBe('가. 자‸');
});

test('any run of syllables comes back from its keys', () => {
  const syllable = fc.integer({ min: 0xac00, max: 0xd7a3 }).map((code) => String.fromCharCode(code));
  return fc.assert(
    fc.asyncProperty(fc.string({ unit: syllable, minLength: 1, maxLength: 6 }), async (text) => {
      expect(await textAfter(disassemble(text))).toBe(`${text}‸`);
    }),
    { seed: 8, numRuns: 100 },
  );
});

test('any run of keys, syllable or not, keeps every jamo in order', () => {
  const jamo = fc.constantFrom(...'ㄱㄴㄹㅂㅅㅆㄸㅇㅎㅏㅐㅓㅔㅗㅜㅡㅣㅠ');
  return fc.assert(
    fc.asyncProperty(fc.string({ unit: jamo, maxLength: 40, size: 'max' }), async (keys) => {
      expect(disassemble(await textAfter(keys))).toBe(`${keys}‸`);
    }),
    { seed: 8, numRuns: 300 },
  );
});
