import { QWERTY } from '../rows';

const common = { more: { c: 'č ć', d: 'đ', s: 'š', z: 'ž' }, currency: '€' };

export const layouts = {
  qwertz: { ...common, rows: ['q w e r t z u i o p š', 'a s d f g h j k l č ć', 'y x c v b n m đ ž'] },
  qwerty: { ...common, rows: QWERTY },
};
