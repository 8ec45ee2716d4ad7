import PACKED from '../../../assets/emoji.json';
import { packEmoji } from '../../../scripts/emoji/packEmoji';
import { EMOJI_GROUPS, EMOJI_TO_MEASURE, emojiOfFont } from '.';

const versions = new Map(Object.values(PACKED).flat());

/** A font that has every emoji up to a version, and draws later ones as a box or in pieces. */
function fontUpTo(newest) {
  const widthOf = (emoji) => {
    if (versions.get(emoji) <= newest) return 40;
    return emoji.includes('\u200d') ? 80 : 14;
  };
  return emojiOfFont(Object.fromEntries(EMOJI_TO_MEASURE.map((emoji) => [emoji, widthOf(emoji)])));
}

const everythingIn = (font) => EMOJI_GROUPS.flatMap(({ id }) => font.inGroup(id));

test('the shipped list is what the installed emojibase-data gives', () => {
  expect(PACKED).toEqual(packEmoji());
});

test('a font with every emoji shows each once', () => {
  expect(everythingIn(fontUpTo(Infinity))).toEqual([...versions.keys()]);
});

test('every emoji and skin tone is a sequence that Unicode recommends', () => {
  // Version 15 is the newest that every supported Node knows.
  const font = fontUpTo(15);
  const recommended = new RegExp('^\\p{RGI_Emoji}$', 'v');
  const all = everythingIn(font).flatMap((emoji) => font.tonesOf(emoji) ?? emoji);
  expect(all.length).toBeGreaterThan(3000);
  expect(all.filter((emoji) => !recommended.test(emoji))).toEqual([]);
});

test.each([5, 11, 12, 12.1, 13, 13.1, 14, 15, 15.1, 16])(
  'a font of version %d shows nothing newer',
  (newest) => {
    const expected = [...versions.keys()].filter((emoji) => versions.get(emoji) <= newest);
    expect(everythingIn(fontUpTo(newest))).toEqual(expected);
  },
);

test('an emoji and each of its tones offer the same six, where the font has them', () => {
  const thumbs = ['👍', '👍🏻', '👍🏼', '👍🏽', '👍🏾', '👍🏿'];
  expect(fontUpTo(13).tonesOf('👍')).toEqual(thumbs);
  expect(fontUpTo(13).tonesOf('👍🏾')).toEqual(thumbs);
  expect(fontUpTo(13).tonesOf('🍕')).toBeUndefined();
  expect(fontUpTo(13).tonesOf('🤝')).toBeUndefined();
  expect(fontUpTo(14).tonesOf('🤝')).toHaveLength(6);
});
