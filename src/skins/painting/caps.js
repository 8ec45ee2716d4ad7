import { BLACK, WHITE, blend, deep, isLight, withAlpha } from '../contrast';
import { BlendMode, BlurStyle, PathOp, TileMode } from './skiaEnums';

// Everything here draws one cap at the origin, and keeps to its edge: the face under the lettering stays the
// flat colour that its ink was chosen for.

/** What is left of one shape outside another. */
const without = (pen, shape, other) =>
  pen.keep(pen.Skia.Path.MakeFromOp(pen.path(shape), pen.path(other), PathOp.Difference));

/** A hairline that catches the light at the top and fades down the sides. */
function paintRim(pen, { outline, face }, [top, bottom], stroke = 0.8) {
  const colors = [top, bottom, bottom].map((alpha) => withAlpha(WHITE, alpha));
  pen.draw(outline, { stroke, shader: pen.gradient([0, face.y], [0, face.y + face.height], colors) });
}

function paintSkirt(pen, cap, { fill, alpha }) {
  const skirt = without(pen, cap.outline, cap.top);
  const strength = Math.max(alpha, 0.5) * (isLight(fill) ? 0.2 : 0.4);
  pen.canvas.drawPath(skirt, pen.paint({ color: deep(blend(fill, BLACK, 0.5)), alpha: strength }));
  paintRim(pen, { outline: cap.top, face: cap.face }, isLight(fill) ? [0.9, 0.35] : [0.26, 0.07]);
}

export function paintFace(pen, cap, face) {
  if (face.alpha > 0) pen.draw(cap.outline, { color: face.fill, alpha: face.alpha });
  if (cap.top) paintSkirt(pen, cap, face);
}

function paintLip(pen, cap, { ground }, strength) {
  const [color, alpha] = isLight(ground.color) ? [deep(ground.color), 0.24] : [BLACK, 0.42];
  pen.canvas.drawPath(without(pen, cap.lowered, cap.outline), pen.paint({ color, alpha: alpha * strength }));
}

function paintSolid(pen, cap, face, scheme) {
  paintLip(pen, cap, scheme, face.alpha);
  paintFace(pen, cap, face);
  const light = isLight(face.fill);
  if (scheme.ground.busy) {
    // Detail behind a key would otherwise blur its edge.
    const edge = light ? deep(scheme.ground.color) : blend(WHITE, scheme.faces.action.fill, 0.5);
    pen.draw(cap.outline, { color: edge, alpha: (light ? 0.2 : 0.3) * face.alpha, stroke: 0.8 });
  } else if (!cap.top && !light) {
    paintRim(pen, cap, [0.15 * face.alpha, 0.03 * face.alpha]);
  }
}

export const CAP_PAINTERS = {
  solid: paintSolid,
  rgb: paintFace,
  clear(pen, cap, face) {
    paintFace(pen, cap, face);
    // A light line on a dark one shows on any picture.
    pen.draw(cap.outline, { color: BLACK, alpha: isLight(face.ink) ? 0.1 : 0.14, stroke: 2.2 });
    paintRim(pen, cap, isLight(face.ink) ? [0.6, 0.3] : [0.95, 0.75], 0.9);
  },
  frosted(pen, cap, face, scheme) {
    paintLip(pen, cap, scheme, 0.6);
    paintFace(pen, cap, face);
    paintRim(pen, cap, scheme.glass.light ? [0.95, 0.35] : [0.42, 0.1]);
  },
};

/** Cuts a glowing edge out of what has been drawn, for the rainbow behind the canvas to shine through. */
export function cutGlow(pen, { outline }) {
  const cut = (style) => pen.draw(outline, { ...style, blend: BlendMode.DstOut });
  cut({ blur: 3.2, blurStyle: BlurStyle.Outer, alpha: 0.8 });
  cut({ stroke: 2.6, alpha: 0.28 });
  cut({ stroke: 1.3 });
}

const RAINBOW = ['#ff2d6f', '#ff8a1e', '#ffe92e', '#2eff8a', '#19dcff', '#4f6bff', '#d43bff', '#ff2d6f'];
const SLANT = 0.42;
/** Moved sideways by this many dp, the rainbow looks the same again. */
export const RAINBOW_PERIOD = 480;

export function paintRainbow(pen, box, blendMode = BlendMode.SrcOver) {
  const run = RAINBOW_PERIOD / (1 + SLANT ** 2);
  pen.fill(box, {
    shader: pen.gradient([0, 0], [run, run * SLANT], RAINBOW, TileMode.Repeat),
    blend: blendMode,
  });
}
