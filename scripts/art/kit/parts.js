import fluentEmoji from '@iconify-json/fluent-emoji/icons.json';
import gameIcons from '@iconify-json/game-icons/icons.json';
import { group, markup, outline, shared } from '../core/shapes';

function icon(set, name) {
  if (!set.icons[name]) throw new Error(`${set.prefix} has no drawing called "${name}"`);
  return group(
    { transform: `translate(-50 -96) scale(${100 / set.width})` },
    markup(set.icons[name].body.replaceAll(' fill="currentColor"', '')),
  );
}

/** A Game Icons figure in one paint. */
export const cutout = (name, fill) => group({ fill }, icon(gameIcons, name));

/** A Game Icons figure with its inner lines closed, as if seen against the light. */
export const silhouette = (name, colour) => group(outline(colour, 14), cutout(name, colour));

/** A Fluent Emoji figure, washed with the scene's air so that it belongs there. */
export const figure = (name, wash = 0.15, air = 0.3) =>
  group({ tint: [air, wash] }, shared(icon(fluentEmoji, name)));
