import { isPicture, parseGradient, parsePattern } from './background';
import { findPicture } from './catalogue';
import {
  BLACK,
  WHITE,
  blend,
  contrast,
  darker,
  deep,
  inkOn,
  isLight,
  leastBlend,
  lighter,
  mutedInk,
  pale,
  ramp,
} from './contrast';

/** Glass holds whatever shows through it between these two greys' luminances, so one ink reads on all of it. */
export const GLASS_RANGE = { dark: [BLACK, '#696969'], light: ['#b4b4b4', WHITE] };

/** The background's colours: `all` that may appear in it, and the one that stands for it. `busy` ones have detail. */
function groundOf(background) {
  const { type, value } = background;
  if (type === 'color') return { color: value, all: [value] };
  if (isPicture(background)) {
    const color = type === 'artwork' ? (findPicture(value)?.averageColor ?? '#3c4250') : value;
    return { color, all: ramp(BLACK, WHITE), busy: true };
  }
  if (type === 'pattern') {
    const { ground, ink } = parsePattern(value);
    return { color: ground, all: ramp(ground, ink, 12), busy: true };
  }
  const { colors } = parseGradient(value);
  const all = colors.slice(1).flatMap((color, index) => ramp(colors[index], color, 12));
  return { color: all[all.length >> 1], all };
}

function glassOf({ keyColor, opacity }, ground) {
  // A whisper of tint cannot turn a dark scene into light glass, so the two are weighed together.
  const strength = opacity * 0.009;
  const light = contrast(blend(ground.color, keyColor, Math.min(1, strength * 1.8)), WHITE) < 3.4;
  const hue = blend(ground.color, keyColor, 0.5);
  const behind = GLASS_RANGE[light ? 'light' : 'dark'];
  const veil = light ? pale(hue) : deep(hue);
  // Over a moving picture a veil keeps the glass in range: the thinnest that tames the worst of frames.
  const [worst, limit] = light ? [BLACK, behind[0]] : [WHITE, behind[1]];
  const tinted = blend(worst, keyColor, strength);
  const veilAlpha = leastBlend(tinted, veil, (color) => contrast(color, worst) > contrast(limit, worst));
  return { light, behind, tint: keyColor, strength, veil, veilAlpha, ink: inkOn(behind, hue) };
}

function outlined(ground, hue) {
  const [ink, outline] = contrast(ground.color, WHITE) < 2.6 ? [deep(hue), WHITE] : [WHITE, deep(hue)];
  return { ink, mutedInk: ink, outline };
}

/** A key's fill, and lettering that reads on it: plain where one ink will do, and otherwise outlined. */
function face(fill, alpha, ground, hue) {
  const behind = alpha === 1 ? [fill] : ground.all.map((color) => blend(color, fill, alpha));
  const ink = inkOn(behind, hue);
  if (!ink) return { fill, alpha, ...outlined({ color: blend(ground.color, fill, alpha) }, hue) };
  return { fill, alpha, ink, mutedInk: mutedInk(ink, behind), outline: null };
}

const opaqueFace = (fill, hue = fill) => face(fill, 1, null, hue);

/** Function keys step back from the letters, towards the ground unless that would muddy them. */
function functionColor({ keyColor, accentColor }, ground) {
  if (contrast(keyColor, ground.color) > 2.2) return blend(keyColor, accentColor, 0.2);
  if (!isLight(keyColor)) return blend(keyColor, ground.color, 0.48);
  const recessed = contrast(keyColor, ground.color) < 1.3 && ground.all.length === 1;
  return recessed ? darker(ground.color, 0.075) : blend(keyColor, ground.color, 0.5);
}

/** An accent just too light for white lettering is deepened a little, which looks better than black on it. */
function actionColor(accent) {
  if (contrast(accent, WHITE) < 3.5) return accent;
  return blend(
    accent,
    BLACK,
    leastBlend(accent, BLACK, (color) => !isLight(color)),
  );
}

function restingFaces(skin, ground, glass) {
  const { keyStyle, keyColor, opacity } = skin;
  const hue = blend(ground.color, keyColor, 0.4);
  if (keyStyle === 'clear') {
    const lettering = outlined(ground, hue);
    return {
      letter: { fill: keyColor, alpha: opacity * 0.0035, ...lettering },
      function: { fill: lettering.outline, alpha: 0.18 + opacity * 0.004, ...lettering },
    };
  }
  if (keyStyle === 'frosted') {
    // These washes only move the glass further from its ink.
    const lettering = { ink: glass.ink, mutedInk: mutedInk(glass.ink, glass.behind), outline: null };
    return {
      letter: { fill: WHITE, alpha: glass.light ? 0.34 : 0, ...lettering },
      function: { fill: BLACK, alpha: glass.light ? 0 : 0.26, ...lettering },
    };
  }
  return {
    letter: face(keyColor, opacity / 100, ground, hue),
    function: face(functionColor(skin, ground), opacity / 100, ground, hue),
  };
}

/** The toolbar and panels sit on the bare background where it is calm and one ink reads on it; else on glass. */
function sheetOf({ background }, ground, glass) {
  const calm =
    background.type === 'pattern' ? contrast(ground.color, ground.all.at(-1)) < 1.65 : !ground.busy;
  const bareInk = calm ? inkOn(ground.all, ground.color) : null;
  if (bareInk) return { glazed: false, behind: ground.all, ink: bareInk, color: ground.color };
  return { glazed: true, behind: glass.behind, ink: glass.ink, color: glass.veil };
}

/** Every colour that a skin is drawn with, derived so that its lettering is legible whatever was chosen. */
export function schemeFor(skin) {
  const ground = groundOf(skin.background);
  const glass = glassOf(skin, ground);
  const resting = restingFaces(skin, ground, glass);
  const sheet = sheetOf(skin, ground, glass);
  const solid = skin.keyStyle === 'solid' || skin.keyStyle === 'rgb';
  const base = solid ? skin.keyColor : blend(glass.veil, skin.keyColor, 0.35);
  const raised = isLight(base) ? blend(base, WHITE, 0.6) : lighter(base, 0.11);
  const held = isLight(base)
    ? darker(blend(base, ground.color, isLight(ground.color) ? 0.7 : 0.1), 0.13)
    : lighter(base, 0.18);
  const action = opaqueFace(actionColor(skin.accentColor));
  return {
    ground,
    glass,
    sheet,
    faces: {
      ...resting,
      action,
      pressed: skin.keyStyle === 'rgb' ? action : opaqueFace(held),
      pressedAction: opaqueFace(blend(action.fill, isLight(action.ink) ? BLACK : WHITE, 0.24)),
      raised: opaqueFace(raised, ground.color),
    },
    base,
  };
}
