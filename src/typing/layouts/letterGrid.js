import { centreOf } from './hitTest';

const grids = new WeakMap();

function measure({ keys, keyArea }) {
  const letters = keys.filter((key) => key.isLetter);
  const unit = (letters[0] ?? keys[0]).cell;
  const toUnits = ({ x, y }) => ({ x: (x - keyArea.x) / unit.width, y: (y - unit.y) / unit.height });
  return {
    toUnits,
    fromUnits: ({ x, y }) => ({ x: keyArea.x + x * unit.width, y: unit.y + y * unit.height }),
    letterKeys: letters.map(({ label, cell }) => ({
      letters: label,
      ...toUnits(centreOf(cell)),
      width: cell.width / unit.width,
      height: cell.height / unit.height,
    })),
  };
}

/** A geometry in letter-key widths and row heights, so that decoding is the same at every keyboard size. */
export function letterGridOf(geometry) {
  if (!grids.has(geometry)) grids.set(geometry, measure(geometry));
  return grids.get(geometry);
}
