const twoDigits = (number) => String(number).padStart(2, '0');

const FILLERS = {
  date: ({ now, locale }) => new Intl.DateTimeFormat(locale, { dateStyle: 'short' }).format(now),
  time: ({ now }) => `${twoDigits(now.getHours())}:${twoDigits(now.getMinutes())}`,
  weekday: ({ now, locale }) => new Intl.DateTimeFormat(locale, { weekday: 'long' }).format(now),
  clipboard: ({ clipboard }) => clipboard,
};

export const PLACEHOLDERS = Object.keys(FILLERS).map((name) => `{${name}}`);

const PATTERN = new RegExp(`\\{(${Object.keys(FILLERS).join('|')})\\}`, 'g');

/** One pass, so that braces inside a pasted clip stay text. */
export const fillPlaceholders = (body, values) => body.replace(PATTERN, (_, name) => FILLERS[name](values));
