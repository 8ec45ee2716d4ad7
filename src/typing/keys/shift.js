export const DOUBLE_TAP_MS = 350;

/** Shift: automatic, tapped once, locked by a double tap, or held while typing. */
export function createShift({ clock, isAutomatic }) {
  let locked = false;
  let holders = 0;
  let usedWhileHeld = false;
  // A tap reverses what the user saw on landing, whatever is learned of the text before the lift.
  let wasArmed = false;
  // What the user has asked for at this spot in the text, in place of the automatic capital.
  let override = null;
  let lastTapAt = -Infinity;

  const isArmed = () => override ?? isAutomatic();

  function tap() {
    const second = clock.now() - lastTapAt <= DOUBLE_TAP_MS;
    lastTapAt = locked || second ? -Infinity : clock.now();
    override = !locked && !second && !wasArmed;
    locked = !locked && second;
  }

  /** The text or the cursor has changed, so the automatic capital decides again. */
  function recompute() {
    override = null;
    lastTapAt = -Infinity;
  }

  return {
    state() {
      if (locked) return 'locked';
      return holders > 0 || isArmed() ? 'once' : 'off';
    },

    press() {
      if (holders === 0) usedWhileHeld = false;
      wasArmed = isArmed();
      holders += 1;
    },

    release({ cancelled }) {
      holders -= 1;
      if (!cancelled && !usedWhileHeld) tap();
    },

    /** A key that lands under a held shift uses it, even if shift is the first to lift. */
    noteLanding() {
      usedWhileHeld = true;
    },

    use() {
      usedWhileHeld = true;
      recompute();
    },

    recompute,

    reset() {
      locked = false;
      recompute();
    },
  };
}
