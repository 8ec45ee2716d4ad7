const outside = (value, start, length) => Math.max(start - value, value - start - length, 0);

export const centreOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

/** How far a point lies outside a box, on each axis. */
export const overshoot = (box, x, y) => ({
  x: outside(x, box.x, box.width),
  y: outside(y, box.y, box.height),
});

/** The index of the nearest box in the nearest row, so that gaps and margins are never dead. */
export function nearestIndex(items, x, y, boxOf = (item) => item) {
  let nearest = 0;
  let shortest = Infinity;
  for (let index = 0; index < items.length && shortest > 0; index += 1) {
    const box = boxOf(items[index]);
    const distance = outside(y, box.y, box.height) * 1e6 + outside(x, box.x, box.width);
    if (distance < shortest) {
      nearest = index;
      shortest = distance;
    }
  }
  return nearest;
}

const cellOf = (key) => key.cell;

export const keyAt = ({ keys }, x, y) => keys[nearestIndex(keys, x, y, cellOf)];
