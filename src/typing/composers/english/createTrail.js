/** What the keyboard saw of the word in hand: the touch behind each character, and the words shown along the way. */
export function createTrail() {
  let text = '';
  let points = [];
  let shown = [];
  let isReopened = false;

  return {
    /** Whether the user has written any of the word, rather than only moved the cursor to it. */
    isEdited: () => text !== '' || isReopened,

    /** Backspace has led back into the word just ended. It is the user's to mend, so it is never corrected. */
    reopen() {
      isReopened = true;
    },

    /** Whether every character of `typed` was seen being typed. */
    covers: (typed) => typed === text,

    push(character, point) {
      text += character;
      if (!"'’".includes(character)) points.push(point);
    },

    pop() {
      if (!"'’".includes(text.slice(-1))) points.pop();
      text = text.slice(0, -1);
    },

    /** One for each letter key. */
    points: () => points,

    noteShown(length, ids) {
      shown.length = length;
      shown[length] = ids;
    },

    /** The words that were shown for a shorter part of this word, and not picked. */
    passed: (length) => shown.slice(0, length).flat(),

    clear() {
      text = '';
      points = [];
      shown = [];
      isReopened = false;
    },
  };
}
