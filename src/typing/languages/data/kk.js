export const layouts = {
  standard: {
    rows: ['ё ә і ң ғ ү ұ қ ө һ ъ', 'й ц у к е н г ш щ з х', 'ф ы в а п р о л д ж э', 'я ч с м и т ь б ю'],
    currency: '₸',
  },
};
