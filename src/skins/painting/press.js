import { BLACK, WHITE, isLight } from '../contrast';
import { paintFace } from './caps';
import { paintLegend } from './legends';
import { paintText } from './lettering';
import { capsFor } from './outfit';
import { roundedBox } from './outlines';
import { POPUPS } from './popupShapes';

const POPUP_GAP = 4;
const BUBBLE_PADDING = 4;
const CHOICE_SIZE = 23;

const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

/** A shape that floats over the keys. Its shadow is a few strokes, since a blur would cost every key press. */
function paintFloating(pen, outline, { fill }) {
  pen.at({ y: 2 }, () => {
    for (const stroke of [9, 6.5, 4, 1.5]) pen.draw(outline, { color: BLACK, alpha: 0.045, stroke });
  });
  pen.draw(outline, { color: fill });
  pen.draw(outline, {
    color: isLight(fill) ? BLACK : WHITE,
    alpha: isLight(fill) ? 0.07 : 0.18,
    stroke: 0.8,
  });
}

/** Where a popup's centre goes: above its key, and inside the surface. */
function popupCentre(popupId, key, { width, headroom }) {
  const [side, up, down] = POPUPS[popupId].reach;
  return {
    x: clamp(key.x + key.width / 2, side + 1, width - side - 1),
    y: Math.max(key.y - POPUP_GAP - down, up + 1 - headroom),
  };
}

function paintPopup(pen, { popupId, scheme, type }, geometry, { key, popup }) {
  const { outline, textY, size } = POPUPS[popupId];
  const face = popupId === 'card' ? scheme.faces.raised : scheme.faces.action;
  pen.at(popupCentre(popupId, key, geometry), () => {
    paintFloating(pen, outline, face);
    paintText(pen, type, popup, { x: 0, y: textY, size, width: size * 1.35 }, face);
  });
}

function paintChoices(pen, { scheme, type, shapeId }, { items, selected }) {
  const { raised, action } = scheme.faces;
  const x = Math.min(...items.map((item) => item.x));
  const y = Math.min(...items.map((item) => item.y));
  const width = Math.max(...items.map((item) => item.x + item.width)) - x;
  const height = Math.max(...items.map((item) => item.y + item.height)) - y;
  const radius = shapeId === 'square' || shapeId === 'notched' ? 2 : 10;
  paintFloating(pen, roundedBox({ x, y, width, height }, radius + BUBBLE_PADDING / 2), raised);

  items.forEach((item, index) =>
    pen.at(item, () => {
      const pad = BUBBLE_PADDING * 0.75;
      const cell = { x: pad, y: pad, width: item.width - 2 * pad, height: item.height - 2 * pad };
      if (index === selected) pen.draw(roundedBox(cell, radius), { color: action.fill });
      const size = Math.min(CHOICE_SIZE, item.height * 0.56);
      const place = { x: item.width / 2, y: item.height / 2, size, width: cell.width - 4 };
      paintText(pen, type, item.text, place, index === selected ? action : raised);
    }),
  );
}

/** The key under one finger, pressed. */
export function paintPressedKey(pen, outfit, geometry, key, shift) {
  const { faces } = outfit.scheme;
  const [capped] = capsFor(outfit, [key], geometry.keys);
  const face = key.role === 'action' ? faces.pressedAction : faces.pressed;
  pen.at(key, () => {
    paintFace(pen, capped.cap, face);
    paintLegend(pen, outfit.type, capped, shift, face);
  });
}

/** What floats above one finger: its long-press choices, its popup, or nothing. */
export function paintAbovePress(pen, outfit, geometry, press) {
  if (press.choices) paintChoices(pen, outfit, press.choices);
  else if (press.popup) paintPopup(pen, outfit, geometry, press);
}
