export const layouts = {
  standard: {
    rows: ['q ü e r t y u i o p ö ğ', 'a s d f g h j k l ı ə', 'z x c v b n m ç ş'],
    more: { v: 'w' },
    upper: { i: 'İ' },
    currency: '₼',
  },
};
