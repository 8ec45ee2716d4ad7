import { key, resultAfter, textAfter } from '../../../../test/typing';
import { withPhone } from '../../../../scripts/replay/replay';

const SENTENCES = { field: { caps: 'sentences' } };

describe('a space repairs', () => {
  test.each([
    ['a neighbouring key', 'good mprning', 'good morning'],
    ['a missing letter', 'my apartmnt', 'my apartment'],
    ['an extra letter', 'the kitcheen', 'the kitchen'],
    ['swapped letters', 'the wnidow', 'the window'],
    ['a missed space', 'it is inthe', 'it is in the'],
    ['a letter hit for the space', 'thankbyou', 'thank you'],
    ['a spelling by ear', 'an elefant', 'an elephant'],
    ['two slips in a long word', 'the acomodation', 'the accommodation'],
    ['I and contractions', 'i think im sure theyre ok but i cant', "I think I'm sure they're ok but I can't"],
    ['a misplaced apostrophe', "he does'nt", "he doesn't"],
    ['a possessive name', 'at Karens', "at Karen's"],
    ['a common name', 'in Febuary', 'in February'],
  ])('%s', async (_, typed, meant) => {
    expect(await textAfter({}, `${typed} `)).toBe(`${meant} ‸`);
  });

  test('the first word of a sentence, keeping its capital', async () => {
    expect(await textAfter(SENTENCES, 'teh end. becuase ')).toBe('The end. Because ‸');
  });

  test('a real word only when the finger was at the edge of its key', async () => {
    const iKey = (x) => textAfter({}, 'a cup ', { tap: [x, 0.5] }, 'f ');
    expect(await iKey(7.95)).toBe('a cup of ‸');
    expect(await iKey(7.5)).toBe('a cup if ‸');
  });

  test('a miscounted tap on 12 keys', async () => {
    const taps = [
      key('pqrs'),
      key('jkl', 3),
      key('def'),
      key('abc'),
      key('pqrs', 4),
      key('def', 2),
      key('space'),
    ];
    expect(await textAfter({ layouts: { en: '12key' } }, ...taps)).toBe('please ‸');
  });
});

describe('a space leaves alone', () => {
  test.each([
    ['names', 'ask Kaylee or Tomasz or Teh'],
    ['inner capitals', 'my tEh and TEH and McTeh'],
    ['digits', 'teh2 and 2teh'],
    ['handles and tags', '@teh and #teh'],
    ['addresses', 'teh@teh.com and www.teh.org/teh and htp://teh'],
    ['abbreviations', 'i.e. this'],
    ['British spellings', 'realise the neighbourhood theatre'],
    ['offensive words', 'hell and shit and fucking'],
    ['a slip that was meant to be offensive', 'what the fuxk'],
    ['elisions', "'tis and 'twas"],
    ['drawn-out words', 'sooo yesss'],
    ['possessives', "the plumber's and the dogs'"],
    ['accents', 'a résumé and a cafe'],
    ['new words that resemble nothing', 'zorblax and gochujang'],
  ])('%s', async (_, typed) => {
    expect(await textAfter({}, `${typed} `)).toBe(`${typed} ‸`);
  });

  test('a word that it did not see being typed', async () => {
    expect(await textAfter({ field: { text: 'in teh‸' } }, ' ')).toBe('in teh ‸');
    expect(await textAfter({ field: { text: 'in te‸' } }, 'h ')).toBe('in teh ‸');
  });

  test('letters typed against a following word', async () => {
    expect(await textAfter({ field: { text: 'in ‸ran' } }, 'teh ')).toBe('in teh ‸ran');
  });
});

test('punctuation corrects too', async () => {
  expect(await textAfter({}, 'waht? (teh) becuase, ')).toBe('what? (the) because, ‸');
});

test('the strip marks the correction beside the word as typed', async () => {
  const strip = await withPhone(
    { steps: [{ type: 'in teh' }] },
    (phone) => phone.keyboard.view.getState().suggestions,
  );
  expect(strip.slice(0, 2)).toEqual([
    { text: 'the', role: 'correction' },
    { text: 'teh', role: 'typed' },
  ]);
});

test('a space corrects even when the strip was frozen during the word', async () => {
  const { text } = await withPhone({}, async (phone) => {
    phone.keyboard.holdStrip(true);
    await phone.run({ type: 'in teh ' });
    return phone.result();
  });
  expect(text).toBe('in the ‸');
});

describe('undo', () => {
  test('backspace restores the word, which is then the user’s own', async () => {
    const { text, learned } = await resultAfter({}, 'teh,', key('backspace'), ' teh ');
    expect({ text, learned }).toEqual({ text: 'teh teh ‸', learned: ['teh'] });
  });

  test('refusing I or an apostrophe once holds for that word only', async () => {
    const undo = key('backspace');
    expect(await textAfter({}, 'i ', undo, ' dont ', undo, ' so i dont ')).toBe("i dont so I don't ‸");
  });

  test('picking the word as typed does the same', async () => {
    expect(await textAfter({}, 'teh', { pick: 'teh' }, 'teh ')).toBe('teh teh ‸');
  });

  test('the word stays where nothing is learned', async () => {
    expect(await textAfter({ field: { flags: ['incognito'] } }, 'teh ', key('backspace'), ' ')).toBe('teh ‸');
  });

  test('only the very next backspace undoes', async () => {
    expect(await textAfter({}, 'teh x', key('backspace', 2))).toBe('the‸');
  });

  test('multi-tap takes a correction back when it moves on to a hyphen', async () => {
    const teh = [key('tuv'), key('def', 2), key('ghi', 2)];
    expect(await textAfter({ layouts: { en: '12key' } }, ...teh, key('@-_/', 2))).toBe('teh-‸');
  });

  test.each(['late', 'unreadable'])('works in an app that is %s', async (app) => {
    expect(await textAfter({ field: { app } }, 'in teh wnidow ', key('backspace'))).toBe('in the wnidow‸');
  });
});
