import { QWERTY } from '../rows';

export const layouts = {
  qwerty: {
    rows: QWERTY,
    more: { a: 'á ä à â', c: 'ç', e: 'é ë è ê', i: 'ï í î', j: 'j́', n: 'ñ', o: 'ó ö ô', u: 'ü ú û' },
    currency: '€',
  },
};
