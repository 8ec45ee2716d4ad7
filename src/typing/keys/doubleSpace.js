const WITHIN_MS = 1100;
const WORD_THEN_SPACE = /[\p{L}\p{N}]\p{M}* $/u;

/** A second space soon after a word becomes a period, and an immediate backspace takes the period back. */
export function createDoubleSpace(clock) {
  let firstSpaceAt = -Infinity;
  let inserted = '';

  function interrupt() {
    firstSpaceAt = -Infinity;
    inserted = '';
  }

  return {
    interrupt,

    noteSpace() {
      firstSpaceAt = clock.now();
    },

    isDue: (field) =>
      clock.now() - firstSpaceAt <= WITHIN_MS &&
      !field.hasSelection() &&
      WORD_THEN_SPACE.test(field.before.slice(-8)),

    notePeriod(period) {
      inserted = `${period} `;
    },

    takeBack(field) {
      if (!inserted || !field.before.endsWith(inserted)) return false;
      field.erase(inserted.length, ' ');
      return true;
    },
  };
}
