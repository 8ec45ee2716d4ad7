const common = { more: { и: 'ѝ' }, currency: '€' };

export const layouts = {
  phonetic: { ...common, rows: ['я в е р т ъ у и о п ч', 'а с д ф г х й к л ш щ', 'з ь ц ж б н м ю'] },
  bds: { ...common, rows: ['у е и ш щ к с д з ц б', 'ь я а о ж г т н в м ч', 'ю й ъ э ф х п р л'] },
};
