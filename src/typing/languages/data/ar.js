// The vowel marks are on the hamza key.
export const layouts = {
  standard: {
    rows: ['ض ص ث ق ف غ ع ه خ ح ج', 'ش س ي ب ل ا ت ن م ك ط', 'ذ ء ؤ ر ى ة و ز ظ د'],
    caseless: true,
    rtl: true,
    more: {
      ا: 'أ إ آ ٱ',
      ل: 'لا لأ لإ لآ',
      ى: 'ئ',
      ي: 'ئ',
      ب: 'پ',
      ج: 'چ',
      ف: 'ڤ',
      ك: 'گ',
      ت: 'ـ',
      ء: '\u064E \u064F \u0650 \u0651 \u0652 \u064B \u064C \u064D \u0670',
    },
    digits: '١ ٢ ٣ ٤ ٥ ٦ ٧ ٨ ٩ ٠',
    comma: '،',
    punctuation: '؟ ! ؛ : « » ٪ …',
  },
};
