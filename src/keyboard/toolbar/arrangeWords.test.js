import { arrangeWords } from './arrangeWords';

const word = (text, role = 'word') => ({ text, role });
const places = (...suggestions) => arrangeWords(suggestions).map((suggestion) => suggestion?.text);

test('the best word stands in the middle, also when it is alone', () => {
  expect(places(word('best'), word('second'), word('third'))).toEqual(['second', 'best', 'third']);
  expect(places(word('best'))).toEqual([undefined, 'best', undefined]);
});

test('a correction stands in the middle, beside the word as typed, in whatever order they come', () => {
  const [typed, correction, other] = [word('teh', 'typed'), word('the', 'correction'), word('ten')];
  expect(places(typed, correction, other)).toEqual(['teh', 'the', 'ten']);
  expect(places(correction, other, typed)).toEqual(['teh', 'the', 'ten']);
});
