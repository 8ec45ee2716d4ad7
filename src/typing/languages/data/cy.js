import { QWERTY } from '../rows';

export const layouts = {
  qwerty: {
    rows: QWERTY,
    more: {
      a: 'â á à ä',
      e: 'ê é è ë',
      i: 'î ï í ì',
      o: 'ô ó ò ö',
      u: 'û ú ù ü',
      w: 'ŵ ẃ ẁ ẅ',
      y: 'ŷ ý ỳ ÿ',
    },
    currency: '£',
  },
};
