import { QWERTY } from '../rows';

export const layouts = {
  qwerty: {
    rows: QWERTY,
    more: {
      a: 'ā',
      c: 'č',
      e: 'ē',
      g: 'ģ',
      i: 'ī',
      k: 'ķ',
      l: 'ļ',
      n: 'ņ',
      o: 'ō',
      r: 'ŗ',
      s: 'š',
      u: 'ū',
      z: 'ž',
    },
    currency: '€',
  },
};
