import { fitWord } from './fitWord';

// One of the strip's three places on a phone 360 dp wide.
const ROOM = 86;

test('a word shrinks before it is cut', () => {
  expect(fitWord('hello', ROOM)).toEqual({ label: 'hello', fontSize: 17 });
  expect(fitWord('international', ROOM)).toEqual({ label: 'international', fontSize: 15 });
});

test('long words that start alike keep their different endings', () => {
  const labels = ['misunderstanding', 'misunderstandings', 'CONGRATULATIONS'].map(
    (word) => fitWord(word, ROOM).label,
  );
  expect(labels).toEqual(['mi…erstanding', 'mi…rstandings', 'CO…ULATIONS']);
});

test('a wide strip cuts nothing', () => {
  expect(fitWord('congratulations', 180)).toEqual({ label: 'congratulations', fontSize: 17 });
});
