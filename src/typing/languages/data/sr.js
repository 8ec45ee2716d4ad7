export const layouts = {
  cyrillic: { rows: ['љ њ е р т з у и о п ш', 'а с д ф г х ј к л ч ћ', 'ѕ џ ц в б н м ђ ж'] },
  latin: { rows: ['q w e r t z u i o p š', 'a s d f g h j k l č ć', 'y x c v b n m đ ž'] },
};
