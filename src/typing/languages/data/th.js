export const layouts = {
  kedmanee: {
    rows: ['ๅ / _ ภ ถ ุ ึ ค ต จ ข ช', 'ๆ ไ ำ พ ะ ั ี ร น ย บ ล', 'ฟ ห ก ด เ ้ ่ า ส ว ง ฃ', 'ผ ป แ อ ิ ื ท ม ใ ฝ'],
    shifted: [
      '+ ๑ ๒ ๓ ๔ ู ฿ ๕ ๖ ๗ ๘ ๙',
      '๐ " ฎ ฑ ธ ํ ๊ ณ ฯ ญ ฐ -',
      'ฤ ฆ ฏ โ ฌ ็ ๋ ษ ศ ซ ! ฅ',
      '( ) ฉ ฮ ฺ ์ ? ฒ ฬ ฦ',
    ],
    more: { 'ื': '๎' },
    spaceless: true,
    punctuation: '? ! ๆ ฯ ฯลฯ : …',
    currency: '฿',
  },
};
