import { createFinger } from './createFinger';

/**
 * All fingers on the keys. A landing finger first completes those already down, so letters come out in
 * touch-down order, and each finger meets the shift state and layer that the one before has left.
 * `keys` carries out what the fingers do, and onChange follows whatever changes what is shown.
 */
export function createTouches({ clock, keys, onChange }) {
  const fingers = new Map();

  function onTimer(action) {
    action();
    onChange();
  }

  function end(id, how) {
    const finger = fingers.get(id);
    fingers.delete(id);
    finger?.end(how);
  }

  return {
    down(id, x, y, time) {
      if (!keys.geometry()) return;
      // An identifier that lands twice had its lift lost on the way.
      end(id, { cancelled: false, time });
      fingers.forEach((finger) => finger.complete(time));
      keys.land();
      const finger = createFinger({ x, y, time }, { clock, keys, onTimer });
      fingers.set(id, finger);
      keys.feedback();
      onChange();
    },

    move(id, x, y) {
      if (fingers.get(id)?.move(x, y)) onChange();
    },

    up(id, x, y, time) {
      if (x !== undefined) fingers.get(id)?.move(x, y);
      end(id, { cancelled: false, time });
      onChange();
    },

    cancel(id) {
      end(id, { cancelled: true });
      onChange();
    },

    /** The text was not as thought when these fingers landed, so neither was the automatic capital. */
    reviewShift: () => fingers.forEach((finger) => (finger.shifted = keys.isShifted())),

    cancelAll: () => [...fingers.keys()].forEach((id) => end(id, { cancelled: true })),

    /** The fingers to draw. `popupFor` gives a pressed character's enlarged text. */
    presses: (popupFor) =>
      [...fingers]
        .filter(([, finger]) => finger.mode !== 'spent')
        .map(([id, finger]) => ({
          id,
          key: finger.key,
          popup: finger.mode === 'tap' && finger.key.kind === 'character' ? popupFor(finger) : null,
          choices: finger.choices,
        })),
  };
}
