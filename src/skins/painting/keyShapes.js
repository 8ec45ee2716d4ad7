import { roundedBox, roundedPolygon } from './outlines';

const shorter = ({ width, height }) => Math.min(width, height);

const inset = (box, left, top, right = left, bottom = top) => ({
  x: box.x + left,
  y: box.y + top,
  width: box.width - left - right,
  height: box.height - top - bottom,
});

function circle(box, unit) {
  // Every cap is as tall as a letter's is wide, so that a row reads as one line of beads.
  // Crowded layouts get ovals, which leave the letters their size.
  const height = Math.min(box.height, unit < 29 ? 41 : unit + 2.5);
  const face = inset(box, -1.25, (box.height - height) / 2);
  return { outline: roundedBox(face, shorter(face) / 2), face, corner: shorter(face) / 2 };
}

function keycap(box) {
  const face = inset(box, 3, 1.5, 3, box.height * 0.13);
  return { outline: roundedBox(box, 6), top: roundedBox(face, 4.5), face, corner: 3 };
}

function hexagon(box, unit) {
  const { x, y, width, height } = inset(box, -0.5, -1.5);
  if (width > Math.max(unit * 1.2, height * 0.95) || unit > height) {
    const tip = Math.min(height * 0.26, width * 0.24);
    const xs = [x + tip, x + width - tip, x + width, x + width - tip, x + tip, x];
    const ys = [0.06, 0.06, 0.5, 0.94, 0.94, 0.5].map((share) => y + height * share);
    return { outline: roundedPolygon(xs.map((at, i) => [at, ys[i], 4])), face: inset(box, 2, 1), corner: 18 };
  }
  const tip = Math.min(width * 0.29, height * 0.24);
  const xs = [0.5, 1, 1, 0.5, 0, 0].map((share) => x + width * share);
  const ys = [y, y + tip, y + height - tip, y + height, y + height - tip, y + tip];
  return { outline: roundedPolygon(xs.map((at, i) => [at, ys[i], 3.5])), face: inset(box, 0, 1), corner: 18 };
}

function notched(box) {
  const { x, y, width, height } = box;
  const cut = shorter(box) * 0.28;
  const corners = [
    [x + cut, y],
    [x + width, y],
    [x + width, y + height - cut],
    [x + width - cut, y + height],
    [x, y + height],
    [x, y + cut],
  ];
  return { outline: roundedPolygon(corners.map((corner) => [...corner, 1.5])), face: box, corner: 2 };
}

/** A box with these shares of its shorter side as radii, clockwise from the top left. */
const withRadii =
  (...shares) =>
  (box) => {
    const radii = shares.map((share) => Math.min(shorter(box), 46) * share);
    return { outline: roundedBox(box, radii), face: box, corner: radii[1] };
  };

const SHAPES = {
  rounded: withRadii(0.21, 0.21, 0.21, 0.21),
  square: withRadii(0.03, 0.03, 0.03, 0.03),
  pill: withRadii(0.5, 0.5, 0.5, 0.5),
  circle,
  keycap,
  hexagon,
  leaf: withRadii(0.5, 0.09, 0.5, 0.09),
  arch: withRadii(0.5, 0.5, 0.11, 0.11),
  notched,
};

const LIP = 1.2;

/**
 * A cap of that size at the origin: its `outline`, the same `lowered` to make a lip, a keycap's `top`, the
 * `face` that lettering is centred on, and how far the top right `corner` is cut away. `unit` is the width
 * of the layout's letter keys.
 */
export function capOf(shapeId, { width, height }, unit) {
  const at = (y) => SHAPES[shapeId]({ x: 0, y, width, height }, unit);
  return { ...at(0), lowered: at(LIP).outline };
}
