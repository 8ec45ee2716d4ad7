import { QWERTY } from '../rows';

export const layouts = {
  qwerty: {
    rows: QWERTY,
    more: { a: 'ą', c: 'č', e: 'ė ę', i: 'į', s: 'š', u: 'ų ū', z: 'ž' },
    currency: '€',
  },
};
