export const QWERTY = ['q w e r t y u i o p', 'a s d f g h j k l', 'z x c v b n m'];
export const QWERTZ = ['q w e r t z u i o p', 'a s d f g h j k l', 'y x c v b n m'];
