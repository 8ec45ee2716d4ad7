// Measures contrast on rendered pixels, knowing nothing of how their colours were chosen.

const LINEAR = Float64Array.from({ length: 256 }, (_, byte) => {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

const luminanceAt = ({ data }, pixel) =>
  0.2126 * LINEAR[data[pixel * 4]] +
  0.7152 * LINEAR[data[pixel * 4 + 1]] +
  0.0722 * LINEAR[data[pixel * 4 + 2]];

export const luminanceOf = (hex) => luminanceAt({ data: Buffer.from(hex.slice(1), 'hex') }, 0);

export const ratio = (one, other) => (Math.max(one, other) + 0.05) / (Math.min(one, other) + 0.05);

const SOLID = 250;
const MOSTLY = 128;

function boxAround(pixels, rowLength) {
  const [xs, ys] = [
    pixels.map((pixel) => pixel % rowLength),
    pixels.map((pixel) => Math.floor(pixel / rowLength)),
  ];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x + 1, height: Math.max(...ys) - y + 1 };
}

/**
 * Finds each connected mark in a picture of lettering alone: a pixel that is all `ink`, and the pixels
 * `around` it, which are the nearest that hold no ink. Specks with no solid pixel are left out.
 */
export function findMarks({ data, width, height }) {
  const alpha = (pixel) => data[pixel * 4 + 3];
  const seen = new Uint8Array(width * height);
  const marks = [];
  for (let start = 0; start < seen.length; start++) {
    if (seen[start] || alpha(start) < SOLID) continue;
    const [queue, around] = [[start], new Set()];
    seen[start] = 1;
    let ink = start;
    for (const pixel of queue) {
      if (alpha(pixel) > alpha(ink)) ink = pixel;
      for (const next of [pixel - 1, pixel + 1, pixel - width, pixel + width]) {
        if (alpha(next) === 0 && alpha(pixel) >= MOSTLY) around.add(next);
        if (alpha(next) > 0 && !seen[next]) queue.push(next);
        if (alpha(next) > 0) seen[next] = 1;
      }
    }
    marks.push({ ink, around: [...around], box: boxAround([ink, ...around], width) });
  }
  return marks;
}

/** The lowest contrast between any mark and any pixel around it, and where that is. */
export function weakestMark(picture, marks) {
  let weakest = { contrast: Infinity };
  for (const { ink, around } of marks) {
    const luminance = luminanceAt(picture, ink);
    for (const pixel of around) {
      const contrast = ratio(luminance, luminanceAt(picture, pixel));
      if (contrast < weakest.contrast) {
        weakest = { contrast, x: pixel % picture.width, y: Math.floor(pixel / picture.width) };
      }
    }
  }
  return weakest;
}

/** The lowest contrast between a colour and any pixel in a box. */
export function weakestOver(picture, color, { x, y, width, height }) {
  const luminance = luminanceOf(color);
  let weakest = Infinity;
  for (let row = y; row < y + height; row++) {
    for (let column = x; column < x + width; column++) {
      weakest = Math.min(weakest, ratio(luminance, luminanceAt(picture, row * picture.width + column)));
    }
  }
  return weakest;
}
