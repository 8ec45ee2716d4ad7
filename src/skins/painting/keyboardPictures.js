import { createBackdrop, paintBoard, paintLegends } from './board';
import { record } from './pen';

/** Holds one Skia resource, and replaces it when what it was made from changes. */
function createSlot() {
  let held = null;
  function release() {
    held?.value.dispose();
    held = null;
  }
  function get(inputs, make) {
    if (!held || inputs.some((input, index) => input !== held.inputs[index])) {
      release();
      held = { inputs, value: make() };
    }
    return held.value;
  }
  return { get, release };
}

/**
 * The keyboard at rest, recorded in parts so that each change redoes as little as it can: a new layout keeps
 * the background and its glass, and shift only swaps the lettering.
 */
export function createKeyboardPictures(Skia) {
  const slots = {
    backdrop: createSlot(),
    board: createSlot(),
    off: createSlot(),
    once: createSlot(),
    locked: createSlot(),
  };

  /** A new picture for the caller to release. */
  function compose({ outfit, image, moving, geometry, shift, showKeys, fontsVersion }) {
    const { width, height } = geometry;
    const backdrop = slots.backdrop.get([outfit, image, moving, width, height], () =>
      createBackdrop(Skia, outfit, { width, height }, { image, moving }),
    );
    const board = slots.board.get([backdrop, geometry, showKeys], () =>
      record(Skia, (pen) => paintBoard(pen, outfit, backdrop, geometry, showKeys)),
    );
    return record(Skia, ({ canvas }) => {
      canvas.drawPicture(board);
      if (!showKeys) return;
      const recordLegends = () => record(Skia, (pen) => paintLegends(pen, outfit, geometry, shift));
      canvas.drawPicture(slots[shift].get([outfit, geometry, fontsVersion], recordLegends));
    });
  }

  return { compose, release: () => Object.values(slots).forEach((slot) => slot.release()) };
}
