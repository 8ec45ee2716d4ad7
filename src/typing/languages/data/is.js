export const layouts = {
  qwerty: {
    rows: ['q w e r t y u i o p ð', 'a s d f g h j k l æ ö', 'z x c v b n m þ'],
    more: { a: 'á', e: 'é', i: 'í', o: 'ó', u: 'ú', y: 'ý' },
  },
};
