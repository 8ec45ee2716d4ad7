import { QWERTY } from '../rows';

export const layouts = {
  qwerty: {
    rows: QWERTY,
    more: { a: 'ą', c: 'ć', e: 'ę', l: 'ł', n: 'ń', o: 'ó', s: 'ś', x: 'ź', z: 'ż ź' },
  },
};
