export const layouts = {
  qwerty: {
    rows: ['q w e r t y u i o p', 'a s d f g h j k l ñ', 'z x c v b n m'],
    more: { a: 'á ª', c: 'ç', e: 'é', i: 'í ï', o: 'ó º', u: 'ú ü' },
    punctuation: '? ! ¿ ¡ : ; « » …',
    currency: '€',
  },
};
