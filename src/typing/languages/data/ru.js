export const layouts = {
  standard: {
    rows: ['й ц у к е н г ш щ з х', 'ф ы в а п р о л д ж э', 'я ч с м и т ь б ю'],
    more: { е: 'ё', ь: 'ъ' },
    punctuation: '? ! : ; - — « » № …',
    currency: '₽',
  },
};
