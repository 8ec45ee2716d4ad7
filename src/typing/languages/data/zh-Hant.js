import { createZhuyinComposer } from '../../composers/chinese/zhuyin';

export const layouts = {
  zhuyin: {
    rows: [
      'ㄅ ㄉ ˇ ˋ ㄓ ˊ ˙ ㄚ ㄞ ㄢ ㄦ',
      'ㄆ ㄊ ㄍ ㄐ ㄔ ㄗ ㄧ ㄛ ㄟ ㄣ',
      'ㄇ ㄋ ㄎ ㄑ ㄕ ㄘ ㄨ ㄜ ㄠ ㄤ',
      'ㄈ ㄌ ㄏ ㄒ ㄖ ㄙ ㄩ ㄝ ㄡ ㄥ',
    ],
    caseless: true,
    comma: '，',
    period: '。',
    punctuation: '？ ！ 、 ： ； 「 」 …… .',
    spaceless: true,
    composer: createZhuyinComposer,
  },
};
