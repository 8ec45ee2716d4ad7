import { disassemble } from 'es-hangul';
import { toHiragana } from 'wanakana';
import { replay, withPhone } from '../../../scripts/replay/replay';
import { createFileDictionaries } from '../../../test/fileDictionaries';
import { ALL_LAYOUTS, scenarioIn } from '../../../test/languages';
import { openChineseDictionary } from '../composers/chinese/dictionary';
import { openJapaneseDictionary } from '../composers/japanese/dictionary';
import { openContainer } from '../suggestions/container';

const COMPOSED = ['ja', 'ko', 'vi', 'zh-Hans', 'zh-Hant'];
const dictionaries = createFileDictionaries();

/** The letters and letter groups that CLDR lists as a language's alphabet. */
function alphabetOf(code) {
  const { characters } = require(`cldr-misc-full/main/${code}/characters.json`).main[code];
  const items = characters.exemplarCharacters.slice(1, -1).match(/\{[^}]+\}|\S/gu);
  expect(items).not.toContain('-');
  return items.map((item) => item.replace(/[{}]/g, ''));
}

async function expectTyped(code, layout, letters, keysFor = (letter) => letter) {
  const { text } = await replay(scenarioIn(code, layout)([letters.map(keysFor).join(' ')]));
  expect(text).toBe(`${letters.join(' ')}‸`);
}

describe.each(ALL_LAYOUTS.filter(([code]) => !COMPOSED.includes(code)))('%s on %s', (code, layout) => {
  // Replay types a character at a time, and the Dutch j with an acute is one long-press choice of two.
  const letters = alphabetOf(layout === 'latin' ? `${code}-Latn` : code).filter((letter) => letter !== 'íj́');

  test('types every letter', () => expectTyped(code, layout, code === 'en' ? [letters.join('')] : letters));

  test("types every capital by the language's own rules", () => {
    const capitals = letters
      .map((letter) => (letter === 'ß' ? 'ẞ' : letter.toLocaleUpperCase(code)))
      .filter((capital) => capital.length === 1);
    return expectTyped(code, layout, [capitals.join('')]);
  });
});

test('Dutch types its stressed ij', async () => {
  const { text } = await replay(scenarioIn('nl')(['í', { hold: 'j', choose: 'j́' }]));
  expect(text).toBe('íj́‸');
});

test('Telex types every Vietnamese letter in both cases', async () => {
  const marks = {
    '\u0301': 's',
    '\u0300': 'f',
    '\u0309': 'r',
    '\u0303': 'x',
    '\u0323': 'j',
    '\u0306': 'w',
    '\u031b': 'w',
  };
  function keysFor(letter) {
    const [base, ...rest] = letter.normalize('NFD');
    return { đ: 'dd', Đ: 'Dd' }[letter] ?? base + rest.map((mark) => marks[mark] ?? base).join('');
  }
  const letters = alphabetOf('vi');
  await expectTyped('vi', 'telex', [...letters, ...letters.map((letter) => letter.toUpperCase())], keysFor);
});

test('Korean types every syllable', () =>
  withPhone(scenarioIn('ko')([]), async (phone) => {
    const syllables = alphabetOf('ko').join('');
    for (const line of syllables.match(/.{1,100}/g)) {
      await phone.run({ appSets: '‸' }, { type: disassemble(line) });
      expect((await phone.result()).text).toBe(`${line}‸`);
    }
  }));

/** For each word of one character, the reading under which it ranks highest. */
function readingsByCharacter({ lexicon }, spell) {
  const best = new Map();
  function visit(node, reading) {
    const first = lexicon.firstEntry(node);
    for (let entry = first; entry < lexicon.firstEntry(node + 1); entry += 1) {
      const text = lexicon.textOf(entry);
      const rank = entry - first;
      if (text.length === 1 && rank < (best.get(text)?.rank ?? Infinity)) best.set(text, { rank, reading });
    }
    for (let child = lexicon.firstChild(node); child < lexicon.firstChild(node + 1); child += 1) {
      visit(child, reading + spell(lexicon.labels[child]));
    }
  }
  visit(0, '');
  return (character) => best.get(character)?.reading;
}

async function neverOffered(code, characters, readingOf) {
  const readings = characters.map(readingOf);
  const offers = new Map();
  await withPhone(scenarioIn(code)([]), async (phone) => {
    for (const reading of new Set(readings.filter(Boolean))) {
      await phone.run({ appSets: '‸' }, { type: reading });
      offers.set(
        reading,
        phone.keyboard.view.getState().suggestions.map(({ text }) => text),
      );
    }
  });
  return characters.filter((character, index) => !offers.get(readings[index])?.includes(character)).join('');
}

test('Japanese offers every kana and kanji', async () => {
  const dictionary = openJapaneseDictionary(dictionaries.get('japanese'));
  const inDictionary = readingsByCharacter(dictionary, (label) => String.fromCharCode(label + 0x3040));
  const readingOf = (character) => inDictionary(character) ?? toHiragana(character);
  expect(await neverOffered('ja', alphabetOf('ja'), readingOf)).toBe('');
});

test.each([
  ['zh-Hans', 'pinyin'],
  ['zh-Hant', 'zhuyin'],
])('%s offers every character', async (code, name) => {
  const bytes = dictionaries.get(name);
  const syllables = String.fromCharCode(...openContainer(bytes, 'chinese-1').syllables).split(' ');
  const readingOf = readingsByCharacter(openChineseDictionary(bytes), (label) =>
    syllables[label].replace('ˉ', ' '),
  );
  expect(await neverOffered(code, alphabetOf(code), readingOf)).toBe('');
});
