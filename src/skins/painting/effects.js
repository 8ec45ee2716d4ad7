import { colord } from 'colord';

import { isLight, lighter, withAlpha } from '../contrast';
import { HEART, PETAL, SPARKLE, circle } from './outlines';
import { createKit } from './pen';
import { scatter } from './scatter';
import { TileMode } from './skiaEnums';

const RING = circle(0, 0, 30);
const UP = -Math.PI / 2;
const ALL_ROUND = Math.PI * 2;

// Every effect is a few sprites that leave the key. `fan` is the angle that they spread over, `reach` and
// `fall` are in dp, `size` is their scale at birth and at death, and `spin` is in degrees.
const EFFECTS = {
  ripple: { sprite: RING, stroke: 1.3, life: 420, count: 2, fan: 0, reach: 0, size: [0.55, 2.1] },
  glow: { sprite: RING, halo: true, life: 460, count: 1, fan: 0, reach: 0, size: [1.4, 2.5] },
  sparkle: { sprite: SPARKLE, life: 520, count: 8, fan: ALL_ROUND, reach: 54, size: [0.42, 0.14], spin: 90 },
  hearts: { sprite: HEART, life: 680, count: 6, fan: 3.4, reach: 62, fall: -22, size: [0.14, 0.3], spin: 30 },
  bubbles: {
    sprite: `${RING}M-17-6A18 18 0 0 1-6-17`,
    stroke: 5,
    life: 700,
    count: 7,
    fan: 4.4,
    reach: 50,
    fall: -34,
    size: [0.12, 0.32],
  },
  confetti: {
    sprite: 'M-30-14H30V14H-30Z',
    festive: true,
    life: 640,
    count: 14,
    fan: 4.2,
    reach: 68,
    fall: 44,
    size: [0.16, 0.14],
    spin: 520,
  },
  petals: {
    sprite: PETAL,
    life: 820,
    count: 7,
    fan: ALL_ROUND,
    reach: 54,
    fall: 28,
    size: [0.2, 0.28],
    spin: 200,
  },
};

function colorsOf({ festive }, accent, ground) {
  if (!festive) return [accent, lighter(accent, isLight(ground) ? 0.14 : 0.3)];
  const { h } = colord(accent).toHsl();
  return [0, 70, 150, 220].map((turn) => colord({ h: h + turn, s: 90, l: 60 }).toHex());
}

function haloOf({ Skia, keep }, color) {
  const colors = [0.85, 0.55, 0.2, 0].map((alpha) => Skia.Color(withAlpha(color, alpha)));
  return keep(Skia.Shader.MakeRadialGradient({ x: 0, y: 0 }, 30, colors, null, TileMode.Clamp));
}

/** A tap effect made ready to draw on any thread, or null for none. The caller releases `owned`. */
export function prepareEffect(Skia, { tapEffect, scheme }) {
  const design = EFFECTS[tapEffect];
  if (!design) return null;
  const kit = createKit(Skia);
  const accent = scheme.faces.action.fill;
  const paints = design.halo
    ? [kit.paint({ shader: haloOf(kit, accent) })]
    : colorsOf(design, accent, scheme.ground.color).map((color) =>
        kit.paint({ color, stroke: design.stroke }),
      );
  return { fall: 0, spin: 0, ...design, path: kit.path(design.sprite), paints, owned: kit.owned };
}

/** Draws a burst at { x, y, seed }, `progress` of the way through its life. */
export function drawBurst(canvas, effect, { x, y, seed }, progress) {
  'worklet';
  const eased = 1 - (1 - progress) ** 3;
  const still = effect.reach === 0;
  for (let index = 0; index < effect.count; index++) {
    const angle = UP + ((index + scatter(seed, index)) / effect.count - 0.5) * effect.fan;
    const distance = effect.reach * (0.3 + 0.7 * eased) * (0.6 + 0.4 * scatter(seed, index + 20));
    const share = still ? 1 - index * 0.32 : 0.65 + 0.5 * scatter(seed, index + 40);
    const scale = (effect.size[0] + (effect.size[1] - effect.size[0]) * eased) * share;
    const paint = effect.paints[index % effect.paints.length];
    paint.setAlphaf(still ? 1 - progress : Math.min(1, (1 - progress) * 2.2));
    canvas.save();
    canvas.translate(
      x + Math.cos(angle) * distance,
      y + Math.sin(angle) * distance + effect.fall * progress ** 2,
    );
    canvas.rotate(effect.spin * (scatter(seed, index + 60) - 0.5) * (1 + 1.5 * progress), 0, 0);
    canvas.scale(scale, scale);
    canvas.drawPath(effect.path, paint);
    canvas.restore();
  }
}
