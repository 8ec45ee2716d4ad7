export const layouts = {
  qwerty: {
    rows: ['q w e r t y u i o p å', 'a s d f g h j k l ø æ', 'z x c v b n m'],
    more: { a: 'à á ä', e: 'é è ê', o: 'ô ò ó ö', u: 'ü', æ: 'ä', ø: 'ö' },
  },
};
