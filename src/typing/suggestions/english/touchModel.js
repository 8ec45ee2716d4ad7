import { EDGE } from './format';
import { letterAt } from './text';
import { TOUCH } from './weights';

const placesByLayout = new WeakMap();

function placesOf(letterKeys) {
  if (!placesByLayout.has(letterKeys)) {
    const places = new Array(EDGE).fill(null);
    for (const key of letterKeys) {
      const letters = key.letters.replace(/[^a-z]/g, '');
      for (let at = 0; at < letters.length; at++) places[letterAt(letters, at)] = key;
    }
    placesByLayout.set(letterKeys, places);
  }
  return placesByLayout.get(letterKeys);
}

/**
 * For each letter, the cost of having aimed at it rather than at the `typed` one that was hit: a Gaussian with a
 * heavy tail. Without a `point`, the touch counts as the centre of its key.
 */
export function touchCosts(letterKeys, typed, point) {
  const places = placesOf(letterKeys);
  const costs = new Array(EDGE).fill(Infinity);
  const hit = places[typed];
  if (hit) {
    const { spreadX, spreadY, wildMiss, wildMissPerKey, sameKey } = TOUCH;
    const { x, y } = point ?? hit;
    const weightX = 0.5 / (spreadX * spreadX);
    const weightY = 0.5 / (spreadY * spreadY);
    const own = (x - hit.x) ** 2 * weightX + (y - hit.y) ** 2 * weightY;
    // On a key of several letters the letter depends on the count of taps too, so a neighbour is a double slip.
    const miscount = hit.letters.length > 1 ? sameKey : 0;
    for (let letter = 0; letter < EDGE; letter++) {
      const key = places[letter];
      if (key === null) continue;
      const dx = (x - key.x) * (x - key.x);
      const dy = (y - key.y) * (y - key.y);
      const usual = dx * weightX + dy * weightY - own;
      const wild = wildMiss + (dx + dy) * wildMissPerKey;
      costs[letter] = miscount + (usual < 0 ? 0 : usual < wild ? usual : wild);
    }
  }
  costs[typed] = 0;
  return costs;
}
