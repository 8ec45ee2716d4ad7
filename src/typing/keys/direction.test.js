import { key, textAfter } from '../../../test/typing';

const inHebrew = (field, ...steps) => textAfter({ languages: ['he'], field }, ...steps);

test('brackets are mirrored in Hebrew prose, but not in a phone number or a terminal', async () => {
  expect(await inHebrew({}, key('symbols'), key('('))).toBe(')‸');
  expect(await inHebrew({ type: 'phone' }, key('('), '1', key(')'))).toBe('(1)‸');
  expect(await inHebrew({ type: 'terminal' }, key('symbols'), key('('))).toBe('(‸');
});

test.each(['text', 'number', 'phone'])('a slide goes left through digits in a %s field', async (type) => {
  expect(await inHebrew({ type }, '123', { slide: -1 })).toBe('12‸3');
});

test('a slide straight after typing and a cursor move goes the way that the line reads', async () => {
  expect(await inHebrew({}, 'שלום', { cursor: 2 }, { slide: -1 })).toBe('שלו‸ם');
});

test('backspace takes a Persian half space alone', async () => {
  expect(await textAfter({ languages: ['fa'] }, 'می\u200c', key('backspace'))).toBe('می‸');
});
