import { WHITE } from '../contrast';

import { CAP_PAINTERS, cutGlow } from './caps';
import { glassShader, makeGlass } from './glass';
import { paintGround } from './ground';
import { paintLegend } from './legends';
import { capsFor } from './outfit';
import { roundedBox } from './outlines';
import { boxOf, record } from './pen';
import { ClipOp } from './skiaEnums';

const TOOLBAR_INSET = 3;

/**
 * The background of a keyboard of that size, and the same seen through glass. It is kept while layouts
 * change. With `moving`, the background is another layer's to draw, and a veil stands in for the glass.
 */
export function createBackdrop(Skia, outfit, size, { image = null, moving = false } = {}) {
  const { background, scheme } = outfit;
  const ground = record(Skia, (pen) => {
    pen.canvas.clipRect(boxOf(size), ClipOp.Intersect, false);
    if (!moving) paintGround(pen, size, { background, color: scheme.ground.color, image });
  });
  let glass = null;

  /** Fills a shape with glass. `origin` is where the pen's origin lies on the background. */
  function glaze(pen, outline, origin) {
    if (moving) {
      pen.draw(outline, { color: scheme.glass.tint, alpha: scheme.glass.strength });
      pen.draw(outline, { color: scheme.glass.veil, alpha: scheme.glass.veilAlpha });
      return;
    }
    glass ??= makeGlass(Skia, ground, size, scheme.glass);
    pen.draw(outline, { shader: glassShader(pen, glass, size, origin) });
  }

  function dispose() {
    ground.dispose();
    glass?.dispose();
  }

  return { ground, glaze, dispose };
}

function toolbarOutline({ width, toolbarHeight }) {
  const [x, y] = [TOOLBAR_INSET, TOOLBAR_INSET];
  return roundedBox({ x, y, width: width - 2 * x, height: toolbarHeight - y - 1 }, 12);
}

const everyCap = (pen, outfit, { keys }, paint) =>
  capsFor(outfit, keys).forEach((capped) => pen.at(capped.key, () => paint(capped)));

/** The shapes that are glass: the toolbar or the whole of a panel, and Frosted keys. */
export function glassShapes(outfit, geometry, showKeys) {
  const origin = { x: 0, y: 0 };
  const { glazed } = outfit.scheme.sheet;
  if (!showKeys) return glazed ? [{ origin, outline: roundedBox(geometry, 0.01) }] : [];
  const toolbar = glazed && geometry.toolbarHeight > 0 ? [{ origin, outline: toolbarOutline(geometry) }] : [];
  const keys = outfit.keyStyle === 'frosted' ? capsFor(outfit, geometry.keys) : [];
  return [...toolbar, ...keys.map(({ key, cap }) => ({ origin: key, outline: cap.outline }))];
}

/** Keys that look alike are one small picture, stamped many times. */
function stampCaps(pen, outfit, geometry, paint) {
  const stamps = new Map();
  everyCap(pen, outfit, geometry, ({ key, cap }) => {
    const look = `${key.role} ${cap.outline}`;
    const draw = (capPen) => paint(capPen, cap, outfit.scheme.faces[key.role]);
    if (!stamps.has(look)) stamps.set(look, pen.keep(record(pen.Skia, draw)));
    pen.canvas.drawPicture(stamps.get(look));
  });
}

export const paintGlowCuts = (pen, outfit, geometry) => stampCaps(pen, outfit, geometry, cutGlow);

/** The background and the blank keys: all that shift leaves alone. */
export function paintBoard(pen, outfit, backdrop, geometry, showKeys = true) {
  const { keyStyle, scheme } = outfit;
  pen.canvas.drawPicture(backdrop.ground);
  for (const { origin, outline } of glassShapes(outfit, geometry, showKeys)) {
    pen.at(origin, () => backdrop.glaze(pen, outline, origin));
  }
  if (!showKeys) return;
  if (scheme.sheet.glazed && geometry.toolbarHeight > 0) {
    pen.draw(toolbarOutline(geometry), {
      color: WHITE,
      alpha: scheme.glass.light ? 0.55 : 0.16,
      stroke: 0.8,
    });
  }
  stampCaps(pen, outfit, geometry, (capPen, cap, face) => CAP_PAINTERS[keyStyle](capPen, cap, face, scheme));
  if (keyStyle === 'rgb') paintGlowCuts(pen, outfit, geometry);
}

export const paintLegends = (pen, outfit, geometry, shift) =>
  everyCap(pen, outfit, geometry, (capped) =>
    paintLegend(pen, outfit.type, capped, shift, outfit.scheme.faces[capped.key.role]),
  );
