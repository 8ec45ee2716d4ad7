export const layouts = {
  qwerty: {
    rows: ['q w e r t y u i o p', 'a s d f g h j k l ç', 'z x c v b n m'],
    more: { a: 'ã á à â ª', e: 'é ê è', i: 'í', o: 'õ ó ô ò º', u: 'ú ü' },
  },
};
