export const layouts = {
  qwerty: {
    rows: ['q w e r t y u i o p', 'a s d f g h j k l ñ', 'z x c v b n m'],
    more: { a: 'á à â', e: 'é è ê', i: 'í ì î', o: 'ó ò ô', u: 'ú ù û' },
    currency: '₱',
  },
};
