import { QWERTY } from '../rows';

const common = {
  more: { a: 'à â æ ä', c: 'ç', e: 'é è ê ë', i: 'î ï', o: 'ô œ ö', u: 'ù û ü', y: 'ÿ' },
  punctuation: '? ! : ; « » - …',
  currency: '€',
};

export const layouts = {
  azerty: { ...common, rows: ['a z e r t y u i o p', 'q s d f g h j k l m', "w x c v b n '"] },
  qwerty: { ...common, rows: QWERTY },
  qwertz: { ...common, rows: ['q w e r t z u i o p è', 'a s d f g h j k l é à', 'y x c v b n m'] },
};
