import { createPinyinComposer } from '../../composers/chinese/pinyin';

export const layouts = {
  pinyin: {
    // The apostrophe parts syllables: xi'an is 西安, and xian is 先.
    rows: ['q w e r t y u i o p', "a s d f g h j k l '", 'z x c v b n m'],
    comma: '，',
    period: '。',
    punctuation: '？ ！ 、 ： ； “ ” …… .',
    currency: '¥',
    spaceless: true,
    composer: createPinyinComposer,
  },
};
