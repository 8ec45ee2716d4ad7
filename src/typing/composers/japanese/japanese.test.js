import * as fc from 'fast-check';
import { replay, withPhone } from '../../../../scripts/replay/replay';
import { BACKSPACE, ENTER, scenarioIn } from '../../../../test/languages';

const romaji = (steps, more) => replay(scenarioIn('ja', 'qwerty')(steps, more));
const keypad = (steps, more) => replay(scenarioIn('ja', '12key')(steps, more));
const VOICE = { key: '小゛゜' };

describe('kana', () => {
  test.each([
    ['konnnichiha', 'こんにちは'],
    ["kin'youbi", 'きんようび'],
    ['shinbun。', 'しんぶん。'],
    ['kittematcha', 'きってまっちゃ'],
    ['ra-mennxtu', 'らーめんっ'],
    ['korehaOKdesu', 'これはOKです'],
  ])('romaji %s is %s', async (keys, kana) => {
    expect((await romaji([keys])).text).toBe(`${kana}‸`);
  });

  test('12 keys flick, cycle and wait', async () => {
    const steps = [
      { flick: 'か', to: 'down' },
      { key: 'わ', times: 3 },
      { key: 'な', times: 2 },
      { wait: 1200 },
      { key: 'な' },
    ];
    expect((await keypad(steps)).text).toBe('こんにな‸');
  });

  test('the voicing key goes through the small, voiced and half-voiced forms', async () => {
    const after = async (kana, times) => (await keypad([kana, { ...VOICE, times }])).text[0];
    expect([await after('は', 1), await after('は', 2), await after('は', 3)]).toEqual(['ば', 'ぱ', 'は']);
    expect([await after('つ', 1), await after('つ', 2), await after('な', 1)]).toEqual(['っ', 'づ', 'な']);
    expect((await keypad([VOICE], { field: { text: 'は‸' } })).text).toBe('は‸');
  });

  test('the punctuation key cycles inside and outside a reading', async () => {
    const period = { key: '、。?!', times: 2 };
    expect((await keypad([period])).text).toBe('。‸');
    expect((await keypad(['はい', period])).text).toBe('はい。‸');
  });

  test('enter first confirms the kana, closing a last n, and then acts', async () => {
    const field = { action: 'send' };
    expect(await romaji(['hon', ENTER], { field })).toMatchObject({
      text: 'ほん‸',
      actions: [],
      suggestions: [],
    });
    expect(await romaji(['hon', ENTER, ENTER], { field })).toMatchObject({
      text: 'ほん‸',
      actions: ['send'],
    });
  });

  test('a sentence field gives romaji no capital, and spaces give no period', async () => {
    expect((await romaji(['ka', ENTER, '  '], { field: { caps: 'sentences' } })).text).toBe('か  ‸');
  });
});

describe('conversion', () => {
  test.each([
    ['kyouhaiitenkidesune', '今日はいい天気ですね'],
    ['sumimasen、sukoshiokuremasu。', 'すみません、少し遅れます。'],
    ['ra-menwotabeniikitai', 'ラーメンを食べに行きたい'],
    ['gogo3jini', '午後3時に'],
    ['minnagenki', 'みんな元気'],
    ['nihon', '日本'],
  ])('%s converts whole to %s', async (keys, phrase) => {
    expect((await romaji([keys])).suggestions[0]).toBe(phrase);
  });

  test('a digit before the reading calls for a counter', async () => {
    expect((await romaji(['3nin'])).suggestions[0]).toBe('人');
  });

  test('picking the first segment leaves the rest to convert', async () => {
    const result = await romaji(['hashiwotsukau', { pick: '箸を' }]);
    expect(result.text).toBe('箸をつかう‸');
    expect(result.suggestions[0]).toBe('使う');
  });

  test('kana as typed, katakana and longer words are offered', async () => {
    const { suggestions } = await keypad(['ありが']);
    expect(suggestions).toEqual(expect.arrayContaining(['ありが', 'アリガ', 'ありがとう']));
  });

  test('with suggestions off it still converts, but predicts nothing', async () => {
    const { suggestions } = await romaji(['nihon'], { settings: { suggestions: false } });
    expect(suggestions).toContain('日本');
    expect(suggestions).not.toContain('日本語');
  });

  test('space steps through the candidates, and typing on accepts one', async () => {
    const [first, second] = (await romaji(['kami'])).suggestions;
    expect((await romaji(['kami '])).text).toBe(`${first}‸`);
    expect(await romaji(['kami  wo'])).toMatchObject({ text: `${second}を‸`, learned: [second] });
  });

  test('after space, backspace returns to the kana and enter confirms', async () => {
    expect((await romaji(['nihongo ', BACKSPACE])).text).toBe('にほんご‸');
    expect(await romaji(['nihongo ', ENTER, BACKSPACE])).toMatchObject({ text: '日本‸', suggestions: [] });
  });

  test('any candidate takes the start of the reading, and picking goes on to its end', () => {
    const reading = fc.string({
      unit: fc.constantFrom(...'あいかきしたのはをんっょ'),
      minLength: 1,
      maxLength: 10,
    });
    return fc.assert(
      fc.asyncProperty(reading, fc.nat(), (kana, choice) =>
        withPhone(scenarioIn('ja')([kana]), async (phone) => {
          let { suggestions } = await phone.result();
          expect(suggestions).toContain(kana);
          let picked = '';
          for (let picks = 0; suggestions.length > 0; picks += 1) {
            expect(picks).toBeLessThan(kana.length);
            expect(new Set(suggestions).size).toBe(suggestions.length);
            const pick = suggestions[choice % suggestions.length];
            await phone.run({ pick });
            picked += pick;
            const result = await phone.result();
            expect(
              result.text.startsWith(picked) && kana.endsWith(result.text.slice(picked.length, -1)),
            ).toBe(true);
            suggestions = result.suggestions;
          }
        }),
      ),
      { seed: 8, numRuns: 60 },
    );
  });
});

describe('learning', () => {
  const pickChopsticks = ['hashiwo', { pick: '箸を' }];

  test('a pick comes first the next time, also after a restart', async () => {
    expect((await romaji([...pickChopsticks, { restart: true }, 'hashiwo'])).suggestions[0]).toBe('箸を');
  });

  test('a picked word is preferred inside other phrases', async () => {
    expect((await romaji(['hashigaaru'])).suggestions[0]).not.toContain('箸');
    expect((await romaji([...pickChopsticks, 'hashigaaru'])).suggestions[0]).toBe('箸がある');
  });

  test('a picked word is predicted from its first kana, and space does not take the prediction', async () => {
    const steps = ['shinkansen', { pick: '新幹線' }, 'shi'];
    expect((await romaji(steps)).suggestions[1]).toBe('新幹線');
    expect((await romaji([...steps, '  '])).text).not.toBe('新幹線新幹線‸');
  });

  test('a forgotten word is gone from the strip, from phrases and from storage', async () => {
    const steps = ['nihongo', { pick: '日本語' }, 'nihongo', { forget: '日本語' }];
    const result = await romaji(steps);
    expect(result.learned).toEqual([]);
    expect(result.suggestions).not.toContain('日本語');
    expect((await romaji([...steps, { restart: true }, 'nihongowo'])).suggestions).not.toContain('日本語を');
  });

  test('an incognito field converts and learns nothing', async () => {
    expect(await romaji(pickChopsticks, { field: { flags: ['incognito'] } })).toMatchObject({
      text: '箸を‸',
      learned: [],
    });
  });

  test('a locked phone shows no learned word', () =>
    withPhone(scenarioIn('ja', 'qwerty')(['himitsu', { pick: '秘密の名前' }, 'himi']), async (phone) => {
      expect((await phone.result()).suggestions).toContain('秘密の名前');
      phone.simulation.setEnvironment({ locked: true });
      expect((await phone.result()).suggestions).not.toContain('秘密の名前');
    }));
});
