import { QWERTY, QWERTZ } from '../rows';

const common = {
  more: {
    a: 'á ä',
    c: 'č',
    d: 'ď',
    e: 'ě é',
    i: 'í',
    n: 'ň',
    o: 'ó ö',
    r: 'ř',
    s: 'š',
    t: 'ť',
    u: 'ů ú ü',
    y: 'ý',
    z: 'ž',
  },
};

export const layouts = {
  qwertz: { ...common, rows: QWERTZ },
  qwerty: { ...common, rows: QWERTY },
};
