import { QWERTY } from '../rows';

const common = { more: { a: 'á', e: 'é', i: 'í', o: 'ó ö ő', u: 'ú ü ű' } };

export const layouts = {
  qwertz: { ...common, rows: ['q w e r t z u i o p ö', 'a s d f g h j k l é á', 'y x c v b n m ü'] },
  qwerty: { ...common, rows: QWERTY },
};
