export const layouts = {
  qwerty: {
    rows: ['q w e r t y u i o p', 'a s d f g h j k l ç', 'z x c v b n m'],
    more: { a: 'à á ª', e: 'è é', i: 'í ï', o: 'ò ó º', u: 'ú ü', l: 'l·l ·', n: 'ñ' },
    currency: '€',
  },
};
