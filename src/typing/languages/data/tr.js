const common = { more: { a: 'â', i: 'î', u: 'û' }, upper: { i: 'İ' }, currency: '₺' };

export const layouts = {
  qwerty: { ...common, rows: ['q w e r t y u ı o p ğ ü', 'a s d f g h j k l ş i', 'z x c v b n m ö ç'] },
  f: { ...common, rows: ['f g ğ ı o d r n h p q w', 'u i e a ü t k m l y ş x', 'j ö v c ç z s b'] },
};
