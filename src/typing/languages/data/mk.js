export const layouts = {
  standard: {
    rows: ['љ њ е р т ѕ у и о п ш', 'а с д ф г х ј к л ч ќ', 'з џ ц в б н м ѓ ж'],
    more: { е: 'ѐ', и: 'ѝ' },
  },
};
