import { QWERTY } from '../rows';

export const layouts = {
  qwerty: {
    rows: QWERTY,
    more: { a: 'á â ä à', e: 'ê ë é è', i: 'ï î í', o: 'ô ö ó', u: 'û ü ú', y: 'ý' },
  },
};
