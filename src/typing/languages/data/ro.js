import { QWERTY } from '../rows';

export const layouts = {
  qwerty: {
    rows: QWERTY,
    more: { a: 'ă â', i: 'î', s: 'ș', t: 'ț' },
  },
};
