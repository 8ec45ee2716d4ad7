import { createDictionaryOpener } from '../../suggestions/createDictionaryOpener';
import { createChineseComposer } from './createChineseComposer';
import { openChineseDictionary } from './dictionary';

export const SYLLABLE_BREAK = "'";

const connect = createDictionaryOpener('pinyin', openChineseDictionary);

const spelling = {
  add(reading, key) {
    if (/^[a-z]$/i.test(key)) return reading + key;
    if (key !== SYLLABLE_BREAK || !reading) return null;
    return reading.endsWith(key) ? reading : reading + key;
  },
  asTyped: (reading) => reading,
};

export const createPinyinComposer = (context) => createChineseComposer(context, connect(context), spelling);
