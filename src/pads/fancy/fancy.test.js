import * as fc from 'fast-check';
import { convert, createConverter } from './convert';
import { FANCY_STYLES, PLAIN_STYLE } from './styles';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const named = (wanted) => FANCY_STYLES.find(({ name }) => name === wanted);
const eachStyle = test.each(FANCY_STYLES.map((style) => [style.name, style]));
const bare = (glyph) => glyph.replace(/[\ufe0e\u0332\u0336]/g, '');
const ONE_CASE = ['Dots', 'Boxed', 'Blocks'];
const SHARED_CAPITALS = { Superscript: 'CFSXYZ' };

/** What Unicode's normalisation should make of a style's glyph for `plain`. */
function normalOf(name, plain) {
  if (name === 'Parens') return `(${plain})`;
  if (ONE_CASE.includes(name)) return plain.toUpperCase();
  return SHARED_CAPITALS[name]?.includes(plain) ? plain.toLowerCase() : plain;
}

test('there are 20 styles, and no glyph belongs to two of them', () => {
  expect(new Set(FANCY_STYLES.map(({ name }) => name)).size).toBe(20);
  const glyphs = FANCY_STYLES.flatMap((style) => [...new Set(style.glyphs.values())]);
  expect(new Set(glyphs).size).toBe(glyphs.length);
});

eachStyle('%s has only assigned characters, and none that turns into an emoji', (_, { glyphs }) => {
  expect([...glyphs.values()].filter((glyph) => /\p{Unassigned}/u.test(glyph))).toEqual([]);
  expect([...glyphs.values()].filter((glyph) => /^\p{Extended_Pictographic}$/u.test(glyph))).toEqual([]);
});

test.each(
  FANCY_STYLES.filter(({ name }) => !['Small caps', 'Dots', 'Blocks'].includes(name)).map(({ name }) => name),
)('every glyph of %s normalises to its own character', (name) => {
  const entries = [...named(name).glyphs];
  expect(entries.map(([, glyph]) => bare(glyph).normalize('NFKC'))).toEqual(
    entries.map(([plain]) => normalOf(name, plain)),
  );
});

test('the styles that Unicode does not normalise spell the alphabet', () => {
  const small = ALPHABET.slice(26);
  expect(convert(small, named('Small caps'))).toBe('ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘqʀꜱᴛᴜᴠᴡxʏᴢ0123456789');
  expect(convert(small, named('Dots'))).toBe('🅐🅑🅒🅓🅔🅕🅖🅗🅘🅙🅚🅛🅜🅝🅞🅟🅠🅡🅢🅣🅤🅥🅦🅧🅨🅩⓿❶❷❸❹❺❻❼❽❾');
  expect(bare(convert(small, named('Blocks')))).toBe('🅰🅱🅲🅳🅴🅵🅶🅷🅸🅹🅺🅻🅼🅽🅾🅿🆀🆁🆂🆃🆄🆅🆆🆇🆈🆉0123456789');
});

eachStyle('%s lacks only what Unicode lacks', (name, { glyphs }) => {
  const lacking = { 'Small caps': `${ALPHABET.slice(0, 26)}qx`, Superscript: 'Qq' }[name] ?? '';
  expect([...ALPHABET.slice(0, 52)].filter((letter) => !glyphs.has(letter)).join('')).toBe(lacking);
});

test('the holes of the mathematical alphabets are filled from the Letterlike Symbols', () => {
  expect(convert('ghi', named('Italic'))).toBe('𝑔ℎ𝑖');
  expect(convert('ABC', named('Script'))).toBe('𝒜ℬ𝒞');
  expect(convert('BCD', named('Outline'))).toBe('𝔹ℂ𝔻');
});

eachStyle('%s keeps what it has no glyph for', (_, style) => {
  const text = 'é e\u0301 ß ж 日本 1️⃣ Ⓜ️ 🅰️ 👩🏽‍🚀 🇫🇷 ,.!?\t';
  expect(convert(text, style)).toBe(text);
});

test('a power or a circled number in plain prose is not taken for a style', () => {
  expect(convert('① 5 m²', named('Bold'))).toBe('① 𝟱 𝗺²');
  expect(convert('①②', named('Bold'))).toBe('𝟭𝟮');
});

test('a styled line converts to any other style as the plain line would', () => {
  const styles = fc.constantFrom(...FANCY_STYLES, PLAIN_STYLE);
  const lines = fc
    .string({ unit: fc.constantFrom(...ALPHABET, ' ', '!', 'é', '😀') })
    .map((rest) => `a${rest}`);
  fc.assert(
    fc.property(lines, styles, styles, (line, first, second) => {
      const shown = [...line].map((plain) =>
        first.name === 'Parens' || !/[a-z]/i.test(plain) ? plain : normalOf(first.name, plain),
      );
      expect(convert(convert(line, first), second)).toBe(convert(shown.join(''), second));
    }),
    { seed: 7, numRuns: 2000 },
  );
});

test('trying styles in turn loses neither case nor powers, until the line is edited', () => {
  const restyle = createConverter();
  const dotted = restyle('Hi m²', named('Dots'));
  expect(restyle(dotted, PLAIN_STYLE)).toBe('Hi m²');
  expect(restyle(`${restyle('Hi', named('Dots'))}!`, PLAIN_STYLE)).toBe('HI!');
});
