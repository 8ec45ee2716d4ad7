export const layouts = {
  qwerty: {
    rows: ['q w e r t y u i o p å', 'a s d f g h j k l ö ä', 'z x c v b n m'],
    more: { a: 'à á', e: 'é è', u: 'ü', ä: 'æ', ö: 'ø' },
  },
};
