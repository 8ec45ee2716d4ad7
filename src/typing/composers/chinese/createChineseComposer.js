import { createDraft } from '../common/createDraft';
import { createConverter } from './createConverter';

const ADDRESS_MARK = /^[@./_]/;

/**
 * Spells a reading and offers characters for it. Space takes the first candidate, and enter keeps the spelling.
 * spelling = { add(reading, key) -> the longer reading, or null if the key is no part of one; asTyped(reading) }
 */
export function createChineseComposer({ field }, dictionary, spelling) {
  const draft = createDraft(field);
  let convert = null;

  // From a capital on, the letters are a Latin word: "woyongQQ" is 我用QQ.
  function candidates() {
    const reading = draft.text;
    const latinAt = reading.search(/[A-Z]|$/);
    if (!convert && dictionary.get()) convert = createConverter(dictionary.get());
    const found = convert && latinAt > 0 ? convert(reading.slice(0, latinAt)) : [];
    const [best = { text: spelling.asTyped(reading.slice(0, latinAt)) }, ...others] = found;
    return [{ text: best.text + reading.slice(latinAt), length: reading.length }, ...others];
  }

  function enter() {
    if (!draft.text) return false;
    draft.commit(spelling.asTyped(draft.text));
    return true;
  }

  return {
    candidates: 'scrolling',
    prepare: dictionary.prepare,

    type({ text }) {
      const reading = spelling.add(draft.text, text);
      if (reading) draft.set(reading);
      else if (!draft.text) draft.commit(text);
      else if (ADDRESS_MARK.test(text)) draft.commit(spelling.asTyped(draft.text) + text);
      else draft.commit(candidates()[0].text + text.trim());
    },

    backspace() {
      if (!draft.text) return false;
      draft.set(draft.text.slice(0, -1));
      return true;
    },

    enter,
    settle: () => draft.settle(spelling.asTyped(draft.text)),
    suggest: () => (draft.text ? candidates().map(({ text }) => ({ text, role: 'word' })) : []),

    pick(text) {
      const picked = draft.text && candidates().find((candidate) => candidate.text === text);
      draft.commit(text, picked ? draft.text.slice(picked.length) : '');
    },
  };
}
