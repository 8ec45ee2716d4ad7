import { createDraft } from '../common/createDraft';
import { createCandidateSource } from './createCandidateSource';
import { VOICING_KEY, addKey, closeRomaji, convertible, voiceLast } from './kana';

const BEGINS_READING = /^[a-zぁ-ゖー]$/;

/**
 * Kana from the 12 keys or from romaji, converted by picking a candidate or by stepping through them with space.
 * Digits and punctuation join a reading, so a whole sentence converts at once.
 */
export function createJapaneseComposer(context) {
  const { field } = context;
  const draft = createDraft(field);
  const source = createCandidateSource(context);
  // While space steps through candidates, the field shows one of them in place of the reading.
  let stepping = null;

  const candidates = () => stepping?.candidates ?? source.list(draft.text);

  function spell(reading) {
    stepping = null;
    if (!reading) source.restart();
    draft.set(reading);
  }

  function accept(candidate) {
    const rest = draft.text.slice(candidate.length);
    stepping = null;
    draft.commit(candidate.text, rest);
    source.learn(candidate);
    source.restart(rest ? candidate.right : undefined);
  }

  const acceptStepped = () => accept(stepping.candidates[stepping.index]);

  function step() {
    const all = candidates();
    const next = (stepping?.index ?? -1) + 1;
    // Space converts what was typed, and never adds to it.
    const converts = (candidate) => candidate.reading.length <= draft.text.length;
    const later = all.findIndex((candidate, index) => index >= next && converts(candidate));
    stepping = { candidates: all, index: later >= 0 ? later : all.findIndex(converts) };
    const { text, length } = all[stepping.index];
    field.compose(text + draft.text.slice(length));
  }

  function typeOutsideReading(text, replaces) {
    if (replaces) field.replace({ before: replaces.length, text, otherwise: text });
    else field.commit(text);
  }

  return {
    candidates: 'scrolling',
    prepare: source.prepare,
    forget(text) {
      source.forget(text);
      if (stepping) spell(draft.text);
    },

    type({ text, replaces }) {
      if (text === VOICING_KEY) return draft.text && spell(voiceLast(draft.text));
      if (text === ' ') return draft.text ? step() : field.commit(text);
      if (stepping) acceptStepped();
      if (!draft.text && !BEGINS_READING.test(text)) return typeOutsideReading(text, replaces);
      const kept =
        replaces && draft.text.endsWith(replaces) ? draft.text.slice(0, -replaces.length) : draft.text;
      spell(addKey(kept, text));
    },

    backspace() {
      if (!draft.text) return false;
      spell(stepping ? draft.text : draft.text.slice(0, -1));
      return true;
    },

    enter() {
      if (!draft.text) return false;
      if (stepping) {
        acceptStepped();
      } else {
        draft.commit(closeRomaji(draft.text));
        source.restart();
      }
      return true;
    },

    settle() {
      stepping = null;
      draft.settle(closeRomaji(draft.text));
      source.restart();
    },

    suggest: () =>
      draft.text
        ? candidates().map(({ text }, index) => ({
            text,
            role: index === stepping?.index ? 'correction' : 'word',
          }))
        : [],

    pick(text) {
      const shown = draft.text && candidates().find((candidate) => candidate.text === text);
      accept(shown || { text, length: draft.text.length, reading: convertible(draft.text) });
    },
  };
}
