import { QWERTY } from '../rows';

export const layouts = {
  qwerty: {
    rows: QWERTY,
    more: { a: 'à á ª', e: 'è é', i: 'ì í î', o: 'ò ó º', u: 'ù ú' },
    currency: '€',
  },
};
