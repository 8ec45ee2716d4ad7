export const layouts = {
  standard: {
    rows: ['й ц у к е н г ш щ з х ї', 'ф і в а п р о л д ж є', 'я ч с м и т ь б ю'],
    more: { г: 'ґ', ь: 'ʼ', і: 'ї' },
    punctuation: '? ! ʼ : ; - — « » …',
    currency: '₴',
  },
};
