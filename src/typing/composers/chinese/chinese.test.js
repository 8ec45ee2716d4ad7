import { replay, withPhone } from '../../../../scripts/replay/replay';
import { createFileDictionaries } from '../../../../test/fileDictionaries';
import { BACKSPACE, ENTER, scenarioIn } from '../../../../test/languages';

const pinyin = (steps, more) => replay(scenarioIn('zh-Hans')(steps, more));
const zhuyin = (steps, more) => replay(scenarioIn('zh-Hant')(steps, more));

describe('Pinyin', () => {
  test.each([
    ['a sentence', 'mingtianxiawusandianjian', '明天下午三点见'],
    ['initials', 'nh', '你好'],
    ['an unfinished syllable', 'pengyo', '朋友'],
    ['an apostrophe between syllables', "xi'an", '西安'],
    ['v for ü', 'nv', '女'],
    ['lue', 'celue', '策略'],
    ['lve', 'celve', '策略'],
    ['a Latin word from its capital on', 'woyongQQ', '我用QQ'],
    ['letters that spell nothing', 'iii', 'iii'],
  ])('reads %s', async (_, keys, first) => {
    expect((await pinyin([keys])).suggestions[0]).toBe(first);
  });

  test('offers both cuts of an ambiguous spelling', async () => {
    expect((await pinyin(['fangan'])).suggestions).toEqual(
      expect.arrayContaining(['方案', '反感', '方', '反']),
    );
  });

  test('picking the first part leaves the rest, and learns nothing', async () => {
    const result = await pinyin(["xi'anhenda", { pick: '西' }]);
    expect(result).toMatchObject({ text: '西anhenda‸', learned: [] });
    expect((await pinyin(['womenqubeijing', { pick: '我们' }, ' '])).text).toBe('我们去北京‸');
  });

  test('space, punctuation and digits take the first candidate', async () => {
    expect((await pinyin(['nihao，women3dianjian。xiexie  '])).text).toBe('你好，我们3点见。谢谢 ‸');
  });

  test('enter and the marks of an address keep the letters', async () => {
    const result = await pinyin(['li@mail.cn', ENTER], { field: { action: 'send' } });
    expect(result).toMatchObject({ text: 'li@mail.cn‸', actions: [] });
  });

  test('backspace takes a letter and the candidates follow', async () => {
    const result = await pinyin(['nihaoma', BACKSPACE, BACKSPACE]);
    expect([result.text, result.suggestions[0]]).toEqual(['nihao‸', '你好']);
  });

  test('candidates are shown with suggestions off', async () => {
    expect((await pinyin(['nihao'], { settings: { suggestions: false } })).suggestions[0]).toBe('你好');
  });

  test('candidates appear when the dictionary arrives in mid-word', () => {
    let bytes = null;
    let arrive;
    const loading = new Promise((resolve) => (arrive = resolve));
    const dictionaries = { get: () => bytes, load: () => loading };
    return withPhone(
      scenarioIn('zh-Hans')(['nihao']),
      async (phone) => {
        expect((await phone.result()).suggestions).toEqual(['nihao']);
        bytes = createFileDictionaries().get('pinyin');
        arrive(bytes);
        expect((await phone.result()).suggestions[0]).toBe('你好');
      },
      { dictionaries },
    );
  });
});

describe('Zhuyin', () => {
  test.each([
    ['tones', 'ㄋㄧˇㄏㄠˇ', '你好'],
    ['space as the first tone', 'ㄐㄧㄣ ㄊㄧㄢ ㄊㄧㄢ ㄑㄧˋㄏㄣˇㄏㄠˇ', '今天天氣很好'],
    ['no tones', 'ㄋㄧㄏㄠ', '你好'],
    ['initials', 'ㄋㄏ', '你好'],
    ['tones as they are spoken', 'ㄒㄧㄝˋㄒㄧㄝ˙', '謝謝'],
    ["Taiwan's readings", 'ㄌㄜˋㄙㄜˋ', '垃圾'],
    ["Taiwan's words", 'ㄖㄨㄢˇㄊㄧˇ', '軟體'],
    ["Taiwan's forms", 'ㄊㄞˊㄨㄢ ', '台灣'],
  ])('reads %s', async (_, keys, first) => {
    expect((await zhuyin([keys])).suggestions[0]).toBe(first);
  });

  test('the tone decides between characters, and a second tone key replaces the first', async () => {
    expect((await zhuyin(['ㄇㄞˇ'])).suggestions[0]).toBe('買');
    const result = await zhuyin(['ㄇㄞˇˋ']);
    expect([result.text, result.suggestions[0]]).toEqual(['ㄇㄞˋ‸', '賣']);
  });

  test('characters that share one simplified form are all offered', async () => {
    expect((await zhuyin(['ㄇㄧㄢˋ'])).suggestions).toEqual(expect.arrayContaining(['面', '麵']));
  });

  test('a picked first part takes its tone with it', async () => {
    expect((await zhuyin(['ㄋㄧˇㄏㄠˇ', { pick: '妳' }])).text).toBe('妳ㄏㄠˇ‸');
  });

  test('space after a tone takes the first candidate, and enter keeps the symbols', async () => {
    expect((await zhuyin(['ㄊㄚ  ㄏㄠˇ！'])).text).toBe('他好！‸');
    expect((await zhuyin(['ㄏ ㄏ', ENTER])).text).toBe('ㄏㄏ‸');
  });
});
