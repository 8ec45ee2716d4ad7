import { assemble, combineVowels, disassemble } from 'es-hangul';
import { createDraft } from '../common/createDraft';

const JAMO = /^[ㄱ-ㅣ]$/;
const LONE_VOWEL = /^[ㅏ-ㅣ]$/;

const jamoOf = (syllable) => [...disassemble(syllable)];

// A vowel without a consonant before it takes no final, and assemble() throws on some that are given one.
const extend = (open, jamo) =>
  LONE_VOWEL.test(open) ? combineVowels(open, jamo) : assemble([...jamoOf(open), jamo]);

/** Two-set Hangul. Only the last syllable stays open, because a vowel may still take its final consonant. */
export function createHangulComposer({ field }) {
  const draft = createDraft(field);

  return {
    type({ text }) {
      if (!JAMO.test(text)) return draft.commit(draft.text + text);
      const syllables = extend(draft.text, text);
      if (syllables.length > 1) draft.commit(syllables.slice(0, -1), syllables.slice(-1));
      else draft.set(syllables);
    },

    backspace() {
      if (!draft.text) return false;
      const kept = jamoOf(draft.text).slice(0, -1);
      draft.set(kept.length > 0 ? assemble(kept) : '');
      return true;
    },

    enter: () => false,
    settle: draft.settle,
  };
}
