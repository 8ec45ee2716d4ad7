// Quotes and brackets may close a sentence and open the next without hiding its end.
const OPENERS = /["'“‘«([¿¡]+$/;
// After a Greek letter, the semicolon is a question mark.
const SENTENCE_END = /(([.!?]|[Ά-ώ];)["'”’»)\]]*\s+|\n\s*)$/;
const ENOUGH = 32;

/** Whether the next letter starts with a capital, in a field that asks for 'sentences', 'words' or 'characters'. */
export function wantsCapital(capitals, { before, reachesStart }) {
  if (capitals === 'none' || capitals === 'characters') return capitals === 'characters';
  const text = before.slice(-ENOUGH).replace(OPENERS, '');
  if (reachesStart && before.length <= ENOUGH && text.trim() === '') return true;
  return (capitals === 'words' ? /\s$/ : SENTENCE_END).test(text);
}
