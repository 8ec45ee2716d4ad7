import { FONTS, KEY_SHAPES, POPUP_SHAPES, idsOf } from '../options';

const RELEASED_AT = '2027-01-06T00:00:00.000Z';

/** Turns a catalogue entry, which names its shape, font and popup, into a Skin. */
export function builtInSkin({ id, name, free = false, genre = null, keyStyle = 'solid', ...design }) {
  const [type, value] = design.background;
  const [shape, font, popup, tapEffect, sound] = design.style.split(' ');
  return {
    id,
    name,
    builtIn: true,
    genre,
    premium: !free,
    keyStyle,
    background: { type, value, localUri: null },
    keyShape: idsOf(KEY_SHAPES).indexOf(shape),
    font: idsOf(FONTS).indexOf(font),
    keyColor: design.keyColor,
    accentColor: design.accentColor,
    opacity: design.opacity ?? 100,
    popupShape: idsOf(POPUP_SHAPES).indexOf(popup),
    tapEffect,
    sound,
    createdAt: RELEASED_AT,
  };
}
