import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '.';
import { replay } from '../../../scripts/replay/replay';
import { ALL_LAYOUTS, geometryOf, scenarioIn } from '../../../test/languages';

const repeated = (items) => items.filter((item, index) => items.indexOf(item) !== index);

test('there are at least 40 languages, and the list agrees with the data files', () => {
  const codes = Object.keys(LANGUAGES);
  expect(codes.length).toBeGreaterThanOrEqual(40);
  expect(readdirSync(join(__dirname, 'data')).sort()).toEqual(codes.map((code) => `${code}.js`).sort());
  codes.forEach((code) => {
    expect(Object.keys(LANGUAGES[code].layouts)).toEqual(Object.keys(require(`./data/${code}`).layouts));
  });
});

describe.each(ALL_LAYOUTS)('%s on %s', (code, layout) => {
  const { name, load } = LANGUAGES[code].layouts[layout];
  const definition = load();
  const { keys } = geometryOf(code, layout, { width: 360 });
  const characters = keys.filter((key) => key.kind === 'character');

  test('has a name, and one of each essential key', () => {
    expect(name).toEqual(expect.any(String));
    const count = (kind) => keys.filter((key) => key.kind === kind).length;
    expect(['space', 'backspace', 'enter', 'language', 'layer'].map(count)).toEqual([1, 1, 1, 1, 1]);
    expect(count('shift')).toBe(definition.caseless ? 0 : 1);
  });

  test('has no key twice, and no choice twice on a key', () => {
    expect(repeated(characters.map((key) => key.label))).toEqual([]);
    expect(repeated(characters.map((key) => key.shiftedLabel))).toEqual([]);
    expect(repeated(characters.flatMap((key) => key.cycle ?? []))).toEqual([]);
    expect(characters.flatMap((key) => repeated([key.label, ...key.choices]))).toEqual([]);
  });

  test('hangs every long press on a key that exists, and shifts every key', () => {
    const labels = characters.flatMap((key) => [key.label, key.shiftedLabel]);
    expect(labels).toEqual(expect.arrayContaining(Object.keys(definition.more ?? {})));
    const shape = (rows) => rows?.map((row) => row.split(' ').length);
    expect(shape(definition.shifted ?? definition.rows)).toEqual(shape(definition.rows));
  });

  test('has room for ten digits on a top row', () => {
    expect((definition.rows?.[0].split(' ') ?? definition.grid.flat()).length).toBeGreaterThanOrEqual(10);
  });

  test('keeps its keys wide enough on a small phone', () => {
    expect(Math.min(...characters.map((key) => key.cell.width))).toBeGreaterThanOrEqual(28);
  });

  test('types digits, its own comma and period, and a new line', async () => {
    const kana = code === 'ja' ? { comma: '、', period: '。' } : {};
    const { comma = ',', period = '.' } = { ...kana, ...definition };
    const message = `12${comma}90${period}\n`;
    expect((await replay(scenarioIn(code, layout)([message]))).text).toBe(`${message}‸`);
  });
});

test.each([
  ['ar', 'مرحباً، كيف حالك؟ سأصل في الساعة ٥ (إن شاء الله).'],
  ['cs', 'Příliš žluťoučký kůň úpěl ďábelské ódy.'],
  ['de', 'Schöne Grüße, bis später! Das kostet 5 €.'],
  ['el', 'Καλημέρα, τι κάνεις; Έρχομαι στις 5.'],
  ['es', '¿Qué tal, Iñaki? ¡Nos vemos mañana!'],
  ['fa', 'سلام، فردا می\u200cآیی؟ ساعت ۵ منتظرم.'],
  ['fr', "Ça va ? J'arrive à 5 h, où es-tu ?"],
  ['he', 'שלום, מה שלומך? אגיע ב-5 (בערך).'],
  ['hi', 'नमस्ते, आप कैसे हैं? मैं ५ बजे पहुँचूँगा। कृपया थोड़ा रुकिए।'],
  ['pl', 'Cześć! Zażółć gęślą jaźń.'],
  ['ru', 'Привет, всё хорошо? Подъеду в 5.'],
  ['th', 'สวัสดีครับ วันนี้กินข้าวหรือยัง เจอกัน 5 โมงนะ'],
  ['tr', 'İyi günler, Işık! Yarın görüşürüz.'],
  ['uk', 'Привіт! Їду, буду о пʼятій біля ґанку.'],
])('an everyday message in %s comes out exactly as typed', async (code, message) => {
  const result = await replay(scenarioIn(code)([message]));
  expect(result).toMatchObject({ text: `${message}‸`, suggestions: [], learned: [] });
});

test("an automatic capital follows the keyboard's language", async () => {
  const field = { caps: 'sentences' };
  expect((await replay(scenarioIn('tr')(['iyi. ılık'], { field }))).text).toBe('İyi. Ilık‸');
  expect((await replay(scenarioIn('de')(['ich'], { field, locale: 'tr-TR' }))).text).toBe('Ich‸');
});

test('an English typist loads no other dictionary', async () => {
  const asked = new Set();
  const dictionaries = {
    get: (name) => asked.add(name) && null,
    load: async (name) => asked.add(name) && null,
  };
  await replay(
    { languages: ['en', 'ja', 'zh-Hans', 'zh-Hant'], steps: [{ type: 'hello ' }] },
    { dictionaries },
  );
  expect([...asked]).toEqual(['english']);
});
