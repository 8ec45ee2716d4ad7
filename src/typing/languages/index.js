const LAYOUT_NAMES = {
  '12key': '12-key',
  azerty: 'AZERTY',
  bds: 'BDS',
  compact: 'QWERTZ, compact',
  cyrillic: 'Cyrillic',
  f: 'Turkish F',
  inscript: 'InScript',
  kedmanee: 'Kedmanee',
  latin: 'Latin',
  phonetic: 'Phonetic',
  pinyin: 'Pinyin',
  qwerty: 'QWERTY',
  qwertz: 'QWERTZ',
  standard: 'Standard',
  telex: 'Telex',
  twoSet: 'Two-set',
  zhuyin: 'Zhuyin',
};

function language(name, nativeName, layoutIds, loadFile) {
  const layouts = {};
  layoutIds.forEach((id) => {
    layouts[id] = { name: LAYOUT_NAMES[id], load: () => loadFile().layouts[id] };
  });
  return { name, nativeName, layouts };
}

/**
 * Every input language, by English name. The first layout is the default.
 * A data file, and the composer that it imports, is evaluated only when one of its layouts loads.
 */
export const LANGUAGES = {
  af: language('Afrikaans', 'Afrikaans', ['qwerty'], () => require('./data/af')),
  sq: language('Albanian', 'Shqip', ['qwertz', 'qwerty'], () => require('./data/sq')),
  ar: language('Arabic', 'العربية', ['standard'], () => require('./data/ar')),
  az: language('Azerbaijani', 'Azərbaycanca', ['standard'], () => require('./data/az')),
  eu: language('Basque', 'Euskara', ['qwerty'], () => require('./data/eu')),
  be: language('Belarusian', 'Беларуская', ['standard'], () => require('./data/be')),
  bg: language('Bulgarian', 'Български', ['phonetic', 'bds'], () => require('./data/bg')),
  ca: language('Catalan', 'Català', ['qwerty'], () => require('./data/ca')),
  'zh-Hans': language('Chinese (Simplified)', '简体中文', ['pinyin'], () => require('./data/zh-Hans')),
  'zh-Hant': language('Chinese (Traditional)', '繁體中文', ['zhuyin'], () => require('./data/zh-Hant')),
  hr: language('Croatian', 'Hrvatski', ['qwertz', 'qwerty'], () => require('./data/hr')),
  cs: language('Czech', 'Čeština', ['qwertz', 'qwerty'], () => require('./data/cs')),
  da: language('Danish', 'Dansk', ['qwerty'], () => require('./data/da')),
  nl: language('Dutch', 'Nederlands', ['qwerty'], () => require('./data/nl')),
  en: language('English', 'English', ['qwerty', '12key'], () => require('./data/en')),
  et: language('Estonian', 'Eesti', ['qwerty'], () => require('./data/et')),
  fil: language('Filipino', 'Filipino', ['qwerty'], () => require('./data/fil')),
  fi: language('Finnish', 'Suomi', ['qwerty'], () => require('./data/fi')),
  fr: language('French', 'Français', ['azerty', 'qwerty', 'qwertz'], () => require('./data/fr')),
  gl: language('Galician', 'Galego', ['qwerty'], () => require('./data/gl')),
  de: language('German', 'Deutsch', ['qwertz', 'compact', 'qwerty'], () => require('./data/de')),
  el: language('Greek', 'Ελληνικά', ['standard'], () => require('./data/el')),
  he: language('Hebrew', 'עברית', ['standard'], () => require('./data/he')),
  hi: language('Hindi', 'हिन्दी', ['inscript'], () => require('./data/hi')),
  hu: language('Hungarian', 'Magyar', ['qwertz', 'qwerty'], () => require('./data/hu')),
  is: language('Icelandic', 'Íslenska', ['qwerty'], () => require('./data/is')),
  id: language('Indonesian', 'Bahasa Indonesia', ['qwerty'], () => require('./data/id')),
  ga: language('Irish', 'Gaeilge', ['qwerty'], () => require('./data/ga')),
  it: language('Italian', 'Italiano', ['qwerty'], () => require('./data/it')),
  ja: language('Japanese', '日本語', ['12key', 'qwerty'], () => require('./data/ja')),
  kk: language('Kazakh', 'Қазақша', ['standard'], () => require('./data/kk')),
  ko: language('Korean', '한국어', ['twoSet'], () => require('./data/ko')),
  lv: language('Latvian', 'Latviešu', ['qwerty'], () => require('./data/lv')),
  lt: language('Lithuanian', 'Lietuvių', ['qwerty'], () => require('./data/lt')),
  mk: language('Macedonian', 'Македонски', ['standard'], () => require('./data/mk')),
  ms: language('Malay', 'Bahasa Melayu', ['qwerty'], () => require('./data/ms')),
  nb: language('Norwegian', 'Norsk', ['qwerty'], () => require('./data/nb')),
  fa: language('Persian', 'فارسی', ['standard'], () => require('./data/fa')),
  pl: language('Polish', 'Polski', ['qwerty'], () => require('./data/pl')),
  pt: language('Portuguese', 'Português', ['qwerty'], () => require('./data/pt')),
  ro: language('Romanian', 'Română', ['qwerty'], () => require('./data/ro')),
  ru: language('Russian', 'Русский', ['standard'], () => require('./data/ru')),
  sr: language('Serbian', 'Српски', ['cyrillic', 'latin'], () => require('./data/sr')),
  sk: language('Slovak', 'Slovenčina', ['qwertz', 'qwerty'], () => require('./data/sk')),
  sl: language('Slovenian', 'Slovenščina', ['qwertz', 'qwerty'], () => require('./data/sl')),
  es: language('Spanish', 'Español', ['qwerty'], () => require('./data/es')),
  sw: language('Swahili', 'Kiswahili', ['qwerty'], () => require('./data/sw')),
  sv: language('Swedish', 'Svenska', ['qwerty'], () => require('./data/sv')),
  th: language('Thai', 'ไทย', ['kedmanee'], () => require('./data/th')),
  tr: language('Turkish', 'Türkçe', ['qwerty', 'f'], () => require('./data/tr')),
  uk: language('Ukrainian', 'Українська', ['standard'], () => require('./data/uk')),
  vi: language('Vietnamese', 'Tiếng Việt', ['telex'], () => require('./data/vi')),
  cy: language('Welsh', 'Cymraeg', ['qwerty'], () => require('./data/cy')),
};

export const defaultLayoutOf = (code) => Object.keys(LANGUAGES[code].layouts)[0];
