import { QWERTY, QWERTZ } from '../rows';

const common = {
  more: {
    a: 'á ä',
    c: 'č',
    d: 'ď',
    e: 'é ě',
    i: 'í',
    l: 'ľ ĺ',
    n: 'ň',
    o: 'ô ó ö',
    r: 'ŕ ř',
    s: 'š',
    t: 'ť',
    u: 'ú ü',
    y: 'ý',
    z: 'ž',
  },
  currency: '€',
};

export const layouts = {
  qwertz: { ...common, rows: QWERTZ },
  qwerty: { ...common, rows: QWERTY },
};
