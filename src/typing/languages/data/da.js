export const layouts = {
  qwerty: {
    rows: ['q w e r t y u i o p å', 'a s d f g h j k l æ ø', 'z x c v b n m'],
    more: { a: 'á ä à', e: 'é è', i: 'í', o: 'ó ö', u: 'ú ü', y: 'ý', æ: 'ä', ø: 'ö' },
  },
};
