import { QWERTY, QWERTZ } from '../rows';

const common = {
  more: { a: 'ä à â á', c: 'ç', e: 'é è ê ë', n: 'ñ', o: 'ö ô ó', s: 'ß š', u: 'ü û ù' },
  upper: { ß: 'ẞ' },
  currency: '€',
};

export const layouts = {
  qwertz: { ...common, rows: ['q w e r t z u i o p ü', 'a s d f g h j k l ö ä', 'y x c v b n m'] },
  compact: { ...common, rows: QWERTZ },
  qwerty: { ...common, rows: QWERTY },
};
