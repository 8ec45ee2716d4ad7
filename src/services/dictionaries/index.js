import { Asset } from 'expo-asset';
import { createDictionaries } from './createDictionaries';
import { readAsset } from './readAsset';

const FILES = {
  english: () => require('../../../assets/dictionaries/english.bin'),
  japanese: () => require('../../../assets/dictionaries/japanese.bin'),
  pinyin: () => require('../../../assets/dictionaries/pinyin.bin'),
  zhuyin: () => require('../../../assets/dictionaries/zhuyin.bin'),
};

function sha256(bytes) {
  const { CryptoDigestAlgorithm, digest } = require('expo-crypto');
  return digest(CryptoDigestAlgorithm.SHA256, bytes);
}

export const createAppDictionaries = ({ notices }) =>
  createDictionaries({ notices, sha256, read: (name) => readAsset(Asset.fromModule(FILES[name]())) });
