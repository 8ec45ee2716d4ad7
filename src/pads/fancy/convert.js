import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { FANCY_STYLES } from './styles';

// Where two letters share a glyph, it stands for the one that its style lists first.
const PLAIN_OF = new Map(
  FANCY_STYLES.flatMap(({ glyphs }) => [...glyphs].map(([plain, glyph]) => [glyph, plain])).reverse(),
);

const isLetter = (character = '') => /^[a-z]$/i.test(character);
// ² and ① have a meaning of their own, which the digits of the mathematical alphabets do not.
const isEverydayDigit = (glyph) => glyph.length === 1 && !isLetter(PLAIN_OF.get(glyph));

/** The text's characters with any style taken off. "5 m²" has no style, so it keeps its "²". */
function plainCharacters(text) {
  const characters = [...splitGraphemes(text)];
  const isProse = characters.some(isLetter) && !characters.some((glyph) => isLetter(PLAIN_OF.get(glyph)));
  return characters.map((glyph) =>
    isProse && isEverydayDigit(glyph) ? glyph : (PLAIN_OF.get(glyph) ?? glyph),
  );
}

const dress = (characters, { glyphs }) => characters.map((plain) => glyphs.get(plain) ?? plain).join('');

/** The text, plain or already styled, in `style`. Whole characters convert, so "é" and "1️⃣" stay as they are. */
export const convert = (text, style) => dress(plainCharacters(text), style);

/** A `convert` for trying one style after another. It brings back the case that a style of capitals hid. */
export function createConverter() {
  let last = null;
  return (text, style) => {
    const characters = text === last?.result ? last.characters : plainCharacters(text);
    last = { characters, result: dress(characters, style) };
    return last.result;
  };
}
