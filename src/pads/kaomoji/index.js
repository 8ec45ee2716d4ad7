import { BRIGHT_MOODS } from './brightMoods';
import { CREATURES } from './creatures';
import { DARK_MOODS } from './darkMoods';
import { GESTURES } from './gestures';

/**
 * A mood has `classics`, and parts that all suit one another: `eyes` with a % where one of the `mouths` goes,
 * and `poses` with a % where that face goes. Each is a list of texts with two spaces between them.
 */
const RECIPES = [...BRIGHT_MOODS, ...DARK_MOODS, ...GESTURES, ...CREATURES];

export const MOODS = RECIPES.map(({ label }) => ({ id: label, label }));

const listOf = (text) => text.trim().split(/\s{2,}/);

/** Every filling in every frame, in an order that changes both from one to the next. */
function weave(frames, fillings) {
  return frames.flatMap((_, round) =>
    fillings.map((filling, index) => frames[(round + index) % frames.length].split('%').join(filling)),
  );
}

/** The faces of one mood, the well-known ones first. */
export function kaomojiOf(moodId) {
  const { classics, eyes, mouths, poses } = RECIPES.find(({ label }) => label === moodId);
  const faces = weave(listOf(eyes), listOf(mouths));
  return [...new Set([...listOf(classics), ...weave(listOf(poses), faces)])];
}
