import { QWERTY } from '../rows';

export const layouts = {
  qwerty: {
    rows: QWERTY,
    more: { a: 'á', e: 'é', i: 'í', o: 'ó', u: 'ú' },
    currency: '€',
  },
};
