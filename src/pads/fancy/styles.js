const CAPITALS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const SMALL = [...'abcdefghijklmnopqrstuvwxyz'];
const DIGITS = [...'0123456789'];

// These five are emoji too, and would be drawn as coloured buttons without a text selector.
const ALSO_EMOJI = ['Ⓜ', '🅰', '🅱', '🅾', '🅿'];
const asText = (glyph) => (ALSO_EMOJI.includes(glyph) ? `${glyph}\ufe0e` : glyph);

/** `{ character: glyph }` for glyphs at consecutive code points. */
const run = (characters, first) =>
  Object.fromEntries(characters.map((plain, index) => [plain, asText(String.fromCodePoint(first + index))]));

function listed(characters, glyphs) {
  const list = [...glyphs];
  return Object.fromEntries([...characters].map((plain, index) => [plain, list[index]]));
}

const letters = (first) => run([...CAPITALS, ...SMALL], first);
const digits = (first) => run(DIGITS, first);
const oneToNine = (first) => run(DIGITS.slice(1), first);
const oneCase = (first) => ({ ...run(CAPITALS, first), ...run(SMALL, first) });
const marked = (mark) =>
  Object.fromEntries([...CAPITALS, ...SMALL, ...DIGITS].map((plain) => [plain, plain + mark]));

const style = (name, ...parts) => ({ name, glyphs: new Map(Object.entries(Object.assign({}, ...parts))) });

/**
 * Each style maps plain characters to its glyphs. Unicode's mathematical alphabets have holes where a letter
 * was encoded earlier, among the Letterlike Symbols: those letters are listed after their alphabet.
 */
export const FANCY_STYLES = [
  style('Bold', letters(0x1d5d4), digits(0x1d7ec)),
  style('Italic', letters(0x1d434), { h: 'ℎ' }),
  style('Bold serif', letters(0x1d400), digits(0x1d7ce)),
  style('Bold italic', letters(0x1d63c)),
  style('Script', letters(0x1d49c), listed('BEFHILMRego', 'ℬℰℱℋℐℒℳℛℯℊℴ')),
  style('Brush', letters(0x1d4d0)),
  style('Gothic', letters(0x1d504), listed('CHIRZ', 'ℭℌℑℜℨ')),
  style('Fraktur', letters(0x1d56c)),
  style('Outline', letters(0x1d538), listed('CHNPQRZ', 'ℂℍℕℙℚℝℤ'), digits(0x1d7d8)),
  style('Typewriter', letters(0x1d670), digits(0x1d7f6)),
  style('Wide', run(CAPITALS, 0xff21), run(SMALL, 0xff41), digits(0xff10)),
  style('Small caps', listed('abcdefghijklmnoprstuvwyz', 'ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘʀꜱᴛᴜᴠᴡʏᴢ')),
  style('Bubble', letters(0x24b6), oneToNine(0x2460), { 0: '⓪' }),
  style('Dots', oneCase(0x1f150), oneToNine(0x2776), { 0: '⓿' }),
  style('Boxed', oneCase(0x1f130)),
  style('Blocks', oneCase(0x1f170)),
  style('Parens', run(CAPITALS, 0x1f110), run(SMALL, 0x249c), oneToNine(0x2474)),
  style(
    'Superscript',
    listed('abcdefghijklmnoprstuvwxyz', 'ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ'),
    listed('ABCDEFGHIJKLMNOPRSTUVWXYZ', 'ᴬᴮᶜᴰᴱᶠᴳᴴᴵᴶᴷᴸᴹᴺᴼᴾᴿˢᵀᵁⱽᵂˣʸᶻ'),
    listed(DIGITS, '⁰¹²³⁴⁵⁶⁷⁸⁹'),
  ),
  style('Underline', marked('\u0332')),
  style('Strike', marked('\u0336')),
];

/** The style with no glyphs, which takes any other off. */
export const PLAIN_STYLE = style('Plain');
