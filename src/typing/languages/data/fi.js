export const layouts = {
  qwerty: {
    rows: ['q w e r t y u i o p å', 'a s d f g h j k l ö ä', 'z x c v b n m'],
    more: { e: 'é', s: 'š', u: 'ü', z: 'ž', ä: 'æ', ö: 'ø' },
    currency: '€',
  },
};
