// Fingers on the simulated phone.
import { centreOf, keyAt } from '../../src/typing/layouts/hitTest';
import { letterGridOf } from '../../src/typing/layouts/letterGrid';
import { PICKER_PRESS_MS } from '../../src/typing/touch/createFinger';
import { FLICK_DISTANCE, SLIDE_START, SLIDE_STEP } from '../../src/typing/touch/gestures';

export const TAP_MS = 150;
export const TOUCH_MS = 30;
const FLICKS = { left: [-1, 0], up: [0, -1], right: [1, 0], down: [0, 1] };

const KINDS = ['shift', 'backspace', 'space', 'enter', 'language'];

function goesBy(key, name) {
  if (name === 'symbols') return key.kind === 'layer';
  return KINDS.includes(name) ? key.kind === name : key.label === name || key.direction === name;
}

export function createHands(phone) {
  const resting = [];
  let lastId = 0;
  let lastKey = null;
  const geometry = () => phone.keyboard.view.getState().geometry;

  function keyNamed(name) {
    const { keys } = geometry();
    // On a symbol layer, "symbols" is the key in the same corner, which leads back to the letters.
    const key = keys[name === 'symbols' ? 'findLast' : 'find']((one) => goesBy(one, name));
    if (!key) throw new Error(`No key "${name}" is showing.`);
    return key;
  }

  function pointOf(target) {
    if (Array.isArray(target)) return letterGridOf(geometry()).fromUnits({ x: target[0], y: target[1] });
    return centreOf(typeof target === 'string' ? keyNamed(target) : target);
  }

  function land(target) {
    const point = pointOf(target);
    lastId += 1;
    lastKey = keyAt(geometry(), point.x, point.y);
    phone.keyboard.touchDown(lastId, point.x, point.y);
    return { id: lastId, key: lastKey, ...point };
  }

  /** Lands, stays for `ms`, and lifts where `destination` says. */
  async function touch(target, ms, destination = (finger) => finger) {
    const finger = land(target);
    await phone.wait(ms);
    const { x, y } = destination(finger);
    phone.keyboard.touchMove(finger.id, x, y);
    phone.keyboard.touchUp(finger.id, x, y);
    await phone.wait(TAP_MS - TOUCH_MS);
  }

  function choiceUnder({ id }, wanted) {
    const items =
      phone.keyboard.presses.getState().presses.find((press) => press.id === id)?.choices?.items ?? [];
    const item =
      items.find(({ text }) => text === wanted) ??
      items.find(({ text }) => text.toLowerCase() === wanted.toLowerCase());
    if (!item) throw new Error(`The long press does not offer "${wanted}".`);
    return centreOf(item);
  }

  return {
    geometry,
    /** The key that a finger last landed on. */
    lastKey: () => lastKey,
    tap: (target) => touch(target, TOUCH_MS),
    hold: (target, choice) =>
      touch(target, PICKER_PRESS_MS + TOUCH_MS, (finger) => (choice ? choiceUnder(finger, choice) : finger)),

    flick(target, direction) {
      const [dx, dy] = FLICKS[direction].map((unit) => unit * 2 * FLICK_DISTANCE);
      return touch(target, TOUCH_MS, ({ x, y }) => ({ x: x + dx, y: y + dy }));
    },

    slide(steps) {
      const distance = SLIDE_START + (Math.abs(steps) - 0.5) * SLIDE_STEP;
      return steps && touch('space', TOUCH_MS, ({ x, y }) => ({ x: x + Math.sign(steps) * distance, y }));
    },

    down(target) {
      resting.push(land(target));
      return phone.wait(TOUCH_MS);
    },

    up(target) {
      const moves = Array.isArray(target);
      const index = resting.findLastIndex((finger) => moves || goesBy(finger.key, target));
      if (index < 0) throw new Error(`No finger is down on ${JSON.stringify(target)}.`);
      const [finger] = resting.splice(index, 1);
      const { x, y } = moves ? pointOf(target) : finger;
      phone.keyboard.touchUp(finger.id, x, y);
      return phone.wait(TOUCH_MS);
    },
  };
}
