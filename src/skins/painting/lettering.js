// Text is set once at this size and scaled, so that no position is rounded to a whole unit.
const SET_SIZE = 100;
const NO_WRAP = 100 * SET_SIZE;
// From a label's visual centre down to its baseline, in ems: between the middles of 'x' and 'X'.
const BASELINE = 0.31;
const MEDIUM = 500;

/** Android reports each paragraph to the garbage collector as a megabyte, so none outlives `work`. */
function withParagraph(pen, { builder }, text, { families }, paint, work) {
  builder.reset();
  const style = { fontFamilies: families, fontSize: SET_SIZE, fontStyle: { weight: MEDIUM } };
  builder.pushStyle(style, pen.paint(paint), pen.paint({ alpha: 0 }));
  builder.addText(text);
  const paragraph = builder.build();
  try {
    paragraph.layout(NO_WRAP);
    work(paragraph);
  } finally {
    paragraph.dispose();
  }
}

/** A combining mark needs something to sit on, and the zero-width non-joiner needs a sign. */
export function visibleForm(text) {
  if (text === '\u200c') return '¦';
  return /^\p{M}/u.test(text) ? `◌${text}` : text;
}

/** The strokes that outline letters of that size. A wide one leaves a hole in a tiny counter, which a thin one fills. */
function outlineStrokes(size) {
  const stroke = Math.min(3.2, 1.6 + size * 0.065);
  return size < 12 ? [stroke, stroke / 2] : [stroke];
}

/** Draws text centred on (x, y), shrunk to fit `width`. Draws nothing until there is a font for its script. */
export function paintText(pen, { fonts, fontId }, typed, { x, y, size, width }, { ink, outline }) {
  const text = visibleForm(typed);
  const face = fonts.faceFor(fontId, text);
  if (!face) return;
  const set = (paint, work) => withParagraph(pen, fonts, text, face, paint, work);
  const draw = (paragraph) => paragraph.paint(pen.canvas, 0, 0);

  set({ color: ink }, (letters) => {
    const [line] = letters.getLineMetrics();
    if (!line) return;
    const inkWidth = line.width + face.lean * SET_SIZE;
    const scale = Math.min((size * face.scale) / SET_SIZE, width / inkWidth);
    const fitted = (scale * SET_SIZE) / face.scale;
    const baseline = y + fitted * BASELINE - scale * SET_SIZE * face.lift;
    pen.at({ x: x - (inkWidth * scale) / 2, y: baseline - line.baseline * scale, scale }, () => {
      for (const stroke of outline ? outlineStrokes(fitted) : [])
        set({ color: outline, stroke: stroke / scale }, draw);
      draw(letters);
    });
  });
}
