import { MAX_KAOMOJI_LENGTH } from '../../services/kaomojiFavorites/createKaomojiFavorites';
import { SYMBOL_GROUPS } from '../symbols';
import { MOODS, kaomojiOf } from '.';

const faces = MOODS.flatMap(({ id }) => kaomojiOf(id));
const matching = (pattern) => faces.filter((face) => pattern.test(face));

// Android has Roboto or a Noto font for each of these scripts.
const SCRIPTS =
  'Common Inherited Latin Greek Cyrillic Hiragana Katakana Han Hangul Thai Kannada Georgian Tibetan Canadian_Aboriginal Yi';
const OTHER_SCRIPT = new RegExp(`[^${SCRIPTS.replace(/(\w+) ?/g, '\\p{Script=$1}')}]`, 'u');

test('there are about 3,300 faces, and none comes twice', () => {
  expect(Math.abs(faces.length - 3300)).toBeLessThan(50);
  expect(new Set(faces).size).toBe(faces.length);
});

test('no two faces differ only in their spaces', () => {
  const seen = new Set();
  const again = faces
    .map((face) => face.replace(/\s/g, ''))
    .filter((face) => seen.size === seen.add(face).size);
  expect(again).toEqual([]);
});

test('every mood has plenty, and starts with its well-known faces', () => {
  expect(MOODS.filter(({ id }) => kaomojiOf(id).length < 100)).toEqual([]);
  expect(kaomojiOf('Confused')[0]).toBe('¯\\_(ツ)_/¯');
  expect(kaomojiOf('Angry')[0]).toBe('(╯°□°)╯︵ ┻━┻');
});

test('every face is whole, on one line, and short enough to be a favorite', () => {
  expect(matching(/%|\n|^\s|\s$/)).toEqual([]);
  expect(faces.filter(({ length }) => length < 3 || length > MAX_KAOMOJI_LENGTH)).toEqual([]);
});

test('no face has a character that would be a box, a coloured emoji or written right to left', () => {
  expect(matching(OTHER_SCRIPT)).toEqual([]);
  expect(matching(/[\u{10000}-\u{10ffff}]|\p{C}|(?![#*0-9])\p{Emoji}/u)).toEqual([]);
  // A half-width voicing mark joins the character before it, and only kana share a font with it.
  expect(matching(/(^|[^ｦ-ﾝ])[ﾞﾟ]/)).toEqual([]);
});

test('every symbol is one character, listed once', () => {
  const symbols = SYMBOL_GROUPS.flatMap((group) => group.symbols);
  expect(symbols.filter(({ length }) => length !== 1)).toEqual([]);
  expect(new Set(symbols).size).toBe(symbols.length);
});
