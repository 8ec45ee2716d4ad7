import { Asset } from 'expo-asset';
import { createDictionaries } from './createDictionaries';
import { readAsset } from './readAsset';

const FILES = {
  english: () => require('../../../assets/dictionaries/english.bin'),
  japanese: () => require('../../../assets/dictionaries/japanese.bin'),
  pinyin: () => require('../../../assets/dictionaries/pinyin.bin'),
  zhuyin: () => require('../../../assets/dictionaries/zhuyin.bin'),
};

export const createAppDictionaries = ({ notices }) =>
  createDictionaries({ notices, read: (name) => readAsset(Asset.fromModule(FILES[name]())) });
