import { createDictionaryOpener } from '../../suggestions/createDictionaryOpener';
import { createChineseComposer } from './createChineseComposer';
import { openChineseDictionary } from './dictionary';

/** The first tone has no key of its own: space types it. */
export const FIRST_TONE = 'ˉ';
const TONE = /^[ˊˇˋ˙]$/;
const ENDS_IN_SOUND = /[ㄅ-ㄩ]$/;

const connect = createDictionaryOpener('zhuyin', openChineseDictionary);

const spelling = {
  add(reading, key) {
    if (ENDS_IN_SOUND.test(key)) return reading + key;
    const isOpen = ENDS_IN_SOUND.test(reading);
    if (key === ' ' && isOpen) return reading + FIRST_TONE;
    if (!TONE.test(key) || !reading) return null;
    return (isOpen ? reading : reading.slice(0, -1)) + key;
  },
  asTyped: (reading) => reading.split(FIRST_TONE).join(''),
};

export const createZhuyinComposer = (context) => createChineseComposer(context, connect(context), spelling);
