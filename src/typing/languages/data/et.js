export const layouts = {
  qwerty: {
    rows: ['q w e r t y u i o p ü õ', 'a s d f g h j k l ö ä', 'z x c v b n m'],
    more: { s: 'š', z: 'ž' },
    currency: '€',
  },
};
