import { keyAt, nearestIndex } from '../layouts/hitTest';
import { placeChoices } from './choices';
import { CHOICE_SLACK, SLIDE_START, SLIDE_STEP, flickDirection, hasLeftKey, startsSlide } from './gestures';
import { startHoldTimer } from './holdTimer';
import { startRepeat } from './repeat';

export const LONG_PRESS_MS = 300;
// Longer, because thumbs rest on the space bar and pause there before they slide.
export const PICKER_PRESS_MS = 500;

const REPEATING = ['backspace', 'arrow'];
const isModifier = (key) => key.kind === 'shift' || key.kind === 'layer';

/**
 * One finger, from landing to lifting. Its `mode` is:
 * tap (lifting types the key), choosing (among long-press choices), sliding (the cursor),
 * repeating, or spent (lifting does nothing more).
 */
export function createFinger(landing, { clock, keys, onTimer }) {
  let stopTimer = null;
  let position = landing;
  // The point that movement is measured from: where the finger reached its key, or where its mode began.
  let anchor = landing;
  let modifier = null;
  const finger = { key: null, mode: 'tap', shifted: false, point: landing, flick: null, choices: null };

  function enterMode(mode) {
    stopTimer?.();
    finger.mode = mode;
  }

  function after(delay, action) {
    stopTimer = startHoldTimer(clock, delay, () => onTimer(action));
  }

  const choiceTexts = () => (finger.shifted ? finger.key.shiftedChoices : finger.key.choices);

  function openChoices() {
    const texts = choiceTexts();
    if (texts.length === 0) return;
    enterMode('choosing');
    anchor = position;
    finger.choices = { items: placeChoices(texts, finger.key, keys.geometry()), selected: 0 };
    keys.feedback();
  }

  function reach(key) {
    enterMode('tap');
    Object.assign(finger, { key, point: position, shifted: keys.isShifted() });
    anchor = position;
    if (choiceTexts().length > 0) {
      after(LONG_PRESS_MS, openChoices);
    } else if (key.kind === 'space' || key.kind === 'language') {
      after(PICKER_PRESS_MS, () => {
        enterMode('spent');
        keys.showPicker();
      });
    } else if (REPEATING.includes(key.kind)) {
      stopTimer = startRepeat(clock, () =>
        onTimer(() => {
          finger.mode = 'repeating';
          keys.tap(key, finger);
        }),
      );
    }
  }

  function slide(x) {
    let moved = false;
    while (Math.abs(x - anchor.x) >= SLIDE_STEP) {
      const sign = Math.sign(x - anchor.x);
      anchor = { x: anchor.x + sign * SLIDE_STEP };
      keys.moveCursor(sign < 0 ? 'left' : 'right');
      moved = true;
    }
    return moved;
  }

  function choose(x, y) {
    if (anchor && Math.hypot(x - anchor.x, y - anchor.y) < CHOICE_SLACK) return false;
    anchor = null;
    const selected = nearestIndex(finger.choices.items, x, y);
    if (selected === finger.choices.selected) return false;
    finger.choices = { ...finger.choices, selected };
    return true;
  }

  function aim(x, y) {
    const [dx, dy] = [x - anchor.x, y - anchor.y];
    if (finger.key.cycle) {
      const flick = flickDirection(dx, dy);
      if (flick === finger.flick) return false;
      enterMode('tap');
      finger.flick = flick;
      return true;
    }
    if (finger.key.kind === 'space' && startsSlide(dx, dy)) {
      enterMode('sliding');
      anchor = { x: anchor.x + Math.sign(dx) * (SLIDE_START - SLIDE_STEP) };
      return slide(x);
    }
    if (!hasLeftKey(finger.key, x, y)) return false;
    const key = keyAt(keys.geometry(), x, y);
    // Judged on the keys now showing, since a layer key has changed them under its finger.
    if (key === keyAt(keys.geometry(), anchor.x, anchor.y)) return false;
    reach(key);
    return true;
  }

  /** Does now what lifting would do. A finger that still rests on its modifier goes on holding it. */
  finger.complete = (time) => {
    if (finger.key === modifier) return;
    const { key, choices } = finger;
    // The screen's own times outrank the timer's, which a busy thread can run before it hears of the lift.
    const wasBrief = time - landing.time < LONG_PRESS_MS;
    const mode = finger.mode === 'choosing' && wasBrief ? 'tap' : finger.mode;
    enterMode('spent');
    if (mode === 'tap') keys.tap(key, finger);
    if (mode === 'choosing') keys.tap(key, { choice: choices.items[choices.selected].text });
  };

  /** Returns whether anything that is shown has changed. */
  finger.move = (x, y) => {
    position = { x, y };
    if (finger.mode === 'tap') return aim(x, y);
    if (finger.mode === 'choosing') return choose(x, y);
    if (finger.mode === 'sliding') return slide(x);
    // Sliding off a repeating key stops it.
    if (finger.mode !== 'repeating' || !hasLeftKey(finger.key, x, y)) return false;
    enterMode('spent');
    return true;
  };

  finger.end = ({ cancelled, time }) => {
    if (!cancelled) finger.complete(time);
    enterMode('spent');
    if (modifier) keys.release(modifier, { cancelled });
  };

  reach(keyAt(keys.geometry(), landing.x, landing.y));
  if (isModifier(finger.key)) {
    modifier = finger.key;
    keys.press(modifier);
  }
  return finger;
}
