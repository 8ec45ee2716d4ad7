import { key, resultAfter, textAfter } from '../../../../test/typing';
import { withPhone } from '../../../../scripts/replay/replay';

const learnedAfter = async (...scenario) => (await resultAfter(...scenario)).learned;

test('words are learned at a space, at punctuation, at enter and on a pick', async () => {
  const learned = await learnedAfter({}, 'one two, thr', { pick: 'three' }, 'four', key('enter'), 'fi');
  expect(learned).toEqual(['four', 'one', 'three', 'two']);
});

test('a capital is kept only where it belongs to the word', async () => {
  const learned = await learnedAfter({ field: { caps: 'sentences' } }, 'zorblax met Quenby in london ');
  expect(learned).toEqual(['London', 'Quenby', 'in', 'met', 'zorblax']);
});

test('a corrected slip teaches its correction', async () => {
  expect(await learnedAfter({}, 'wnidow inthe ')).toEqual(['in', 'the', 'window']);
});

test('a word that is mended at once is not kept', async () => {
  expect(await learnedAfter({}, 'zorblaq ', key('backspace', 2), 'x ')).toEqual(['zorblax']);
});

test('one unnoticed slip does not stop its correction', async () => {
  const { text, learned } = await resultAfter({}, 'recieve', key('enter'), 'recieve ');
  expect(learned).toContain('recieve');
  expect(text).toBe('recieve\nreceive ‸');
});

test('a slip in a learned word is corrected to it', async () => {
  expect(await textAfter({}, 'zorblax zorblax zorblsx ')).toBe('zorblax zorblax zorblax ‸');
});

test('a new word that sounds like a learned one is kept, and the more used comes first', async () => {
  const { text, suggestions } = await resultAfter({}, 'zorblix zorblax zorblax zorblax zorbl');
  expect(text).toBe('zorblix zorblax zorblax zorblax zorbl‸');
  expect(suggestions.slice(0, 2)).toEqual(['zorblax', 'zorblix']);
});

test('use lifts a rare word, and the lift fades with time', async () => {
  const YEAR = 365 * 24 * 60 * 60 * 1000;
  const stripAfter = async (wait) =>
    (await resultAfter({}, 'peregrine '.repeat(6), { wait }, { focus: {} }, 'the pe')).suggestions;
  expect(await stripAfter(0)).toContain('peregrine');
  expect(await stripAfter(2 * YEAR)).not.toContain('peregrine');
});

test.each([
  ['digits', 'b2b 4th '],
  ['addresses', 'quenby@zorblax.com '],
  ['handles', '@quenby #zorblax '],
])('nothing is learned from %s', async (_, typed) => {
  expect(await learnedAfter({}, typed)).toEqual([]);
});

test.each([
  { type: 'password' },
  { type: 'visiblePassword' },
  { type: 'email' },
  { type: 'url' },
  { type: 'terminal' },
  { flags: ['incognito'] },
  { flags: ['noSuggestions'] },
])('nothing is learned in the field %j', async (field) => {
  expect(await learnedAfter({ field }, 'zorblax quenby', key('enter'))).toEqual([]);
});

test('a locked phone shows no learned words', async () => {
  const { suggestions } = await withPhone({ steps: [{ type: 'zorblax ' }] }, async (phone) => {
    phone.simulation.setEnvironment({ locked: true });
    await phone.run({ type: 'zorb' });
    return phone.result();
  });
  expect(suggestions).not.toContain('zorblax');
});

describe('a forgotten word', () => {
  test('can be typed, and is neither corrected, learned nor offered', async () => {
    const result = await resultAfter(
      {},
      'teh',
      { forget: 'teh' },
      ' tomo',
      { forget: 'Tomorrow' },
      'rrow tomorr',
    );
    expect(result).toMatchObject({ text: 'teh tomorrow tomorr‸', learned: [] });
    expect(result.suggestions).not.toContain('tomorrow');
  });

  test('is no longer a correction, and another word takes its place in the strip', async () => {
    expect(await textAfter({}, 'wnidow', { forget: 'window' }, ' ')).not.toBe('window ‸');
    expect((await resultAfter({}, 'thank ', { forget: 'you' }, 'a')).suggestions).toHaveLength(3);
  });

  test('comes back once everything is cleared, while learned words go', async () => {
    const steps = [{ type: 'zorblax tomo' }, { forget: 'tomorrow' }];
    await withPhone({ steps }, async (phone) => {
      await phone.services.learnedWords.clear();
      await phone.run({ type: 'r' });
      expect(await phone.result()).toMatchObject({
        learned: [],
        suggestions: expect.arrayContaining(['tomorrow']),
      });
      await phone.run({ focus: {} }, { type: 'zorbl' });
      expect((await phone.result()).suggestions).not.toContain('zorblax');
    });
  });
});

test('a word that an emoji ends is learned, and one that the cursor leaves is not', async () => {
  expect((await resultAfter({}, 'zorblax', { insert: '👍' })).learned).toEqual(['zorblax']);
  expect((await resultAfter({}, 'zorblax', { slide: -2 })).learned).toEqual([]);
});
