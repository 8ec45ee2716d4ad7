const PREVIEW_LENGTH = 140;
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Counts code points, so that an emoji is not two characters. */
export const countCharacters = (text) => text.replace(SURROGATE_PAIR, '_').length;

/** The start of a text on one line, short enough for any list. */
export function previewOf(text) {
  const trimmed = text.trim();
  const start = trimmed.slice(0, PREVIEW_LENGTH).replace(/[\ud800-\udbff]$/, '');
  const line = start.replace(/[\s\0]+/g, ' ');
  return start.length < trimmed.length ? `${line}…` : line;
}
