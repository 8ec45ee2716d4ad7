// Skia in a browser has no system fonts. These draw what the key fonts lack, and each is fetched when a label needs it.
const FONTS = [
  {
    family: 'Noto Sans Arabic',
    needed: /[\u0600-\u06ff]/,
    // The whole font, because a vowel mark and the dotted circle under it must come from one file.
    source: require('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
  },
  {
    family: 'Noto Sans Hebrew',
    needed: /[\u0590-\u05ff]/,
    source: require('@fontsource/noto-sans-hebrew/files/noto-sans-hebrew-hebrew-400-normal.woff2'),
  },
  {
    family: 'Noto Sans Devanagari',
    needed: /[\u0900-\u097f]/,
    source: require('@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff2'),
  },
  {
    family: 'Noto Sans Thai',
    needed: /[\u0e00-\u0e7f]/,
    source: require('@fontsource/noto-sans-thai/files/noto-sans-thai-thai-400-normal.woff2'),
  },
  {
    family: 'Noto Sans KR',
    needed: /[ㄱ-ㅣ가-힣]/,
    source: require('@fontsource/noto-sans-kr/files/noto-sans-kr-korean-400-normal.woff2'),
  },
  {
    family: 'Noto Sans SC',
    needed: /[、-ㄯ一-鿿！-～]/,
    source: require('@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-400-normal.woff2'),
  },
  {
    family: 'Noto Sans SC Marks',
    needed: /〜/,
    source: require('@fontsource/noto-sans-sc/files/noto-sans-sc-86-400-normal.woff2'),
  },
  {
    family: 'Noto Sans Extended',
    needed: /[ˊˋ₴₸]/,
    source: require('@fontsource/noto-sans/files/noto-sans-latin-ext-400-normal.woff2'),
  },
];

/** The fonts that `text` needs, as { family, source }. */
export const scriptFontsFor = (text) => FONTS.filter(({ needed }) => needed.test(text));
