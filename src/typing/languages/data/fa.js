// The last key is the half space (U+200C), which parts a word from its affix. The vowel marks are on the pe key.
export const layouts = {
  standard: {
    rows: ['ض ص ث ق ف غ ع ه خ ح ج چ', 'ش س ی ب ل ا ت ن م ک گ', 'ظ ط ژ ز ر ذ د پ و \u200c'],
    caseless: true,
    rtl: true,
    more: {
      ا: 'آ أ إ ء',
      ه: 'ۀ ة',
      ی: 'ئ ي',
      و: 'ؤ',
      ت: 'ة ـ',
      پ: '\u064E \u0650 \u064F \u0651 \u064B \u064C \u064D \u0654',
    },
    digits: '۱ ۲ ۳ ۴ ۵ ۶ ۷ ۸ ۹ ۰',
    comma: '،',
    punctuation: '؟ ! ؛ : « » ٪ …',
  },
};
