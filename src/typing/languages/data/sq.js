import { QWERTY } from '../rows';

const common = { more: { c: 'ç', e: 'ë' } };

export const layouts = {
  qwertz: { ...common, rows: ['q w e r t z u i o p ç', 'a s d f g h j k l ë', 'y x c v b n m'] },
  qwerty: { ...common, rows: QWERTY },
};
