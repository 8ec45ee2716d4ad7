export const layouts = {
  qwerty: {
    rows: ['q w e r t y u i o p', 'a s d f g h j k l ñ', 'z x c v b n m'],
    more: { a: 'á à ª', c: 'ç', e: 'é è', i: 'í ï', o: 'ó ò º', u: 'ú ü' },
    punctuation: '¿ ? ¡ ! : ; « » …',
    currency: '€',
  },
};
