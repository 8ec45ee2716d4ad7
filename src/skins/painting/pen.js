import { BlurStyle, PaintStyle, StrokeCap, StrokeJoin, TileMode } from './skiaEnums';

/**
 * Makes Skia objects and releases them together: CanvasKit has no garbage collector. A picture or an image
 * holds its own references, so it outlives the kit that drew it.
 */
export function createKit(Skia) {
  const owned = [];
  const shared = new Map();

  function keep(object) {
    owned.push(object);
    return object;
  }

  function once(name, make) {
    if (!shared.has(name)) shared.set(name, make());
    return shared.get(name);
  }

  function newPaint({ color, alpha = 1, stroke, blur, blurStyle = BlurStyle.Normal, blend, shader }) {
    const paint = keep(Skia.Paint());
    if (color) paint.setColor(Skia.Color(color));
    paint.setAlphaf(alpha);
    if (stroke) {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(stroke);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
    }
    if (blur) paint.setMaskFilter(keep(Skia.MaskFilter.MakeBlur(blurStyle, blur, true)));
    if (blend) paint.setBlendMode(blend);
    if (shader) {
      paint.setShader(shader);
      paint.setDither(true);
    }
    return paint;
  }

  return {
    Skia,
    owned,
    keep,
    paint: (style) => (style.shader ? newPaint(style) : once(JSON.stringify(style), () => newPaint(style))),
    path: (svg) => once(svg, () => keep(Skia.Path.MakeFromSVGString(svg))),
    gradient: ([x, y], [toX, toY], colors, tile = TileMode.Clamp) =>
      keep(
        Skia.Shader.MakeLinearGradient(
          { x, y },
          { x: toX, y: toY },
          colors.map((color) => Skia.Color(color)),
          null,
          tile,
        ),
      ),
    // On Android, mask filters have no dispose() and are left to the garbage collector.
    dispose: () => owned.splice(0).forEach((object) => object.dispose?.()),
  };
}

function withPen(Skia, canvas, draw) {
  const kit = createKit(Skia);
  try {
    draw({
      ...kit,
      canvas,
      draw: (svg, style) => canvas.drawPath(kit.path(svg), kit.paint(style)),
      fill: (box, style) => canvas.drawRect(box, kit.paint(style)),
      at({ x = 0, y = 0, scale = 1, turn = 0 }, drawThere) {
        canvas.save();
        canvas.translate(x, y);
        if (turn) canvas.rotate(turn, 0, 0);
        if (scale !== 1) canvas.scale(scale, scale);
        drawThere();
        canvas.restore();
      },
    });
  } finally {
    kit.dispose();
  }
}

/** Records what `draw(pen)` draws as a picture, which the caller releases. */
export function record(Skia, draw) {
  const recorder = Skia.PictureRecorder();
  try {
    withPen(Skia, recorder.beginRecording(), draw);
    return recorder.finishRecordingAsPicture();
  } finally {
    recorder.dispose();
  }
}

/** Draws into main memory, not on the GPU, so the image may be used on any thread and in any canvas. */
export function rasterize(Skia, width, height, draw) {
  const surface = Skia.Surface.Make(width, height);
  try {
    withPen(Skia, surface.getCanvas(), draw);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

export const boxOf = ({ width, height }) => ({ x: 0, y: 0, width, height });
