import { useCallback } from 'react';

import { FONTS, KEY_SHAPES, POPUP_SHAPES } from '../options';
import { capOf } from '../painting/keyShapes';
import { paintText } from '../painting/lettering';
import { paintPattern } from '../painting/patterns';
import { POPUPS } from '../painting/popupShapes';
import { Sketch } from './Sketch';
import { fonts } from './fonts';

// Small pictures of the editor's options, from the paths that the keyboard is drawn with.

const SIZE = 40;
const KEY = { width: 34, height: 44 };

/** `paint` draws on a square `span` wide, which is scaled to `size`. */
function Swatch({ size = SIZE, span, paint }) {
  const scaled = useCallback((pen) => pen.at({ scale: size / span }, () => paint(pen)), [size, span, paint]);
  return <Sketch width={size} height={size} paint={scaled} />;
}

function paintShape(pen, outline, color, stroke) {
  pen.draw(outline, { color, alpha: 0.16 });
  pen.draw(outline, { color, stroke });
}

export function KeyShapeSwatch({ index, color, size }) {
  const paint = useCallback(
    (pen) => {
      const { outline, top } = capOf(KEY_SHAPES[index].id, KEY, KEY.width);
      pen.at({ x: 10, y: 5 }, () => {
        paintShape(pen, outline, color, 2);
        if (top) pen.draw(top, { color, stroke: 1.2 });
      });
    },
    [index, color],
  );
  return <Swatch size={size} span={54} paint={paint} />;
}

export function PopupShapeSwatch({ index, color, size }) {
  const paint = useCallback(
    (pen) => {
      const { outline, reach } = POPUPS[POPUP_SHAPES[index].id];
      pen.at({ x: 40, y: 40 + (reach[1] - reach[2]) / 2 }, () => paintShape(pen, outline, color, 3));
    },
    [index, color],
  );
  return <Swatch size={size} span={80} paint={paint} />;
}

export function FontSwatch({ index, color, size }) {
  const paint = useCallback(
    (pen) =>
      paintText(
        pen,
        { fonts, fontId: FONTS[index].id },
        'Ag',
        { x: 20, y: 20, size: 24, width: 36 },
        { ink: color },
      ),
    [index, color],
  );
  return <Swatch size={size} span={40} paint={paint} />;
}

export function PatternSwatch({ name, ground, ink, size }) {
  const paint = useCallback(
    (pen) => paintPattern(pen, { width: 72, height: 72 }, { name, ground, ink }),
    [name, ground, ink],
  );
  return <Swatch size={size} span={72} paint={paint} />;
}
