import { key, resultAfter, textAfter } from '../../../../test/typing';

const stripAfter = async (...scenario) => (await resultAfter(...scenario)).suggestions;

describe('the strip', () => {
  test('predicts from the two words before', async () => {
    expect((await stripAfter({}, 'let me '))[0]).toBe('know');
    expect((await stripAfter({}, 'as soon '))[0]).toBe('as');
  });

  test('follows shift and the typed case', async () => {
    expect(await stripAfter({ field: { caps: 'sentences' } })).toEqual(
      Array(3).fill(expect.stringMatching(/^[A-Z]/)),
    );
    expect(await stripAfter({}, 'Tomo')).toContain('Tomorrow');
    expect(await stripAfter({}, key('shift', 2), 'tomo')).toContain('TOMORROW');
    expect(await stripAfter({}, 'on wedn')).toContain('Wednesday');
  });

  test('moves on from words that were typed past, but keeps a clear favourite', async () => {
    const predicted = await stripAfter({}, 'can you ');
    const completed = await stripAfter({}, `can you ${predicted[0][0]}`);
    expect(completed).not.toContain(predicted[0]);
    expect((await stripAfter({}, 'thank y'))[0]).toBe('you');
    expect((await stripAfter({}, 'see you tomorro'))[0]).toBe('tomorrow');
  });

  test('completes a word whose start was mistyped', async () => {
    expect(await stripAfter({}, 'congrstul')).toContain('congratulations');
  });

  test('completes on 12 keys', async () => {
    const taps = [key('tuv'), key('ghi', 2), key('abc'), key('mno', 2)];
    expect(await stripAfter({ layouts: { en: '12key' } }, 'ok ', ...taps)).toContain('thanks');
  });

  test('offers repairs for a word that the cursor returns to', async () => {
    expect(await stripAfter({ field: { text: 'the wni‸dow is open' } })).toContain('window');
  });

  test.each(['fuc', 'what the fu', 'bullshi', 'assho'])(
    'offers nothing offensive for "%s"',
    async (typed) => {
      expect((await stripAfter({}, typed)).join(' ')).not.toMatch(/fuck|shit|asshole/);
    },
  );

  test.each(['@tomo‸', 'b2‸', '«tomo»', `${'a'.repeat(200)}‸`])('is empty in %s', async (text) => {
    expect(await stripAfter({ field: { text } })).toEqual([]);
  });
});

describe('a pick', () => {
  test.each([
    ['follows a prediction', 'thank ‸', 'you', 'thank you ‸'],
    ['reuses the space that follows', 'tomo‸ night', 'tomorrow', 'tomorrow ‸night'],
    ['adds no space before punctuation', 'tomo‸, then', 'tomorrow', 'tomorrow‸, then'],
    ['adds a space after punctuation', 'yes,‸', 'please', 'yes, please ‸'],
    ['keeps the word after the cursor', 'the ‸bag', 'red', 'the red ‸bag'],
    ['keeps an opening quote', "say 'hel‸", 'hello', "say 'hello ‸"],
    ['keeps capitals', 'TOMO‸', 'tomorrow', 'TOMORROW ‸'],
    ['replaces a selection', 'a «big» dog', 'small', 'a small ‸dog'],
  ])('%s', async (_, text, pick, expected) => {
    expect(await textAfter({ field: { text } }, { pick })).toBe(expected);
  });

  test('absorbs one space', async () => {
    expect(await textAfter({}, 'tomo', { pick: 'tomorrow' }, ' at')).toBe('tomorrow at‸');
  });

  test('closes up to a closing quote and a possessive, but not to an opening quote', async () => {
    expect(await textAfter({}, 'say', { pick: 'say' }, '"than', { pick: 'thanks' }, '"')).toBe(
      'say "thanks"‸',
    );
    expect(await textAfter({}, 'Joh', { pick: 'John' }, "'s ")).toBe("John's ‸");
  });

  test('keeps its space before an opening bracket', async () => {
    expect(await textAfter({}, 'tomo', { pick: 'tomorrow' }, '(')).toBe('tomorrow (‸');
  });

  test('gives up no space that the user typed', async () => {
    expect(await textAfter({}, 'tomo', { pick: 'tomorrow' }, 'at ?')).toBe('tomorrow at ?‸');
  });
});
