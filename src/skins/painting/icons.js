import { circle } from './outlines';

// Strokes on a grid of 24.
const SHIFT = 'M12 4L4 12.6H8.4V19H15.6V12.6H20Z';
const ICONS = {
  backspace:
    'M9 5.5H19.5A2 2 0 0 1 21.5 7.5V16.5A2 2 0 0 1 19.5 18.5H9L2.5 12ZM11.8 9.4L17 14.6M17 9.4L11.8 14.6',
  language: `${circle(12, 12, 8.5)}M12 3.5C7 8 7 16 12 20.5C17 16 17 8 12 3.5M3.5 12H20.5`,
  enter: 'M19.5 6V11.5A2.5 2.5 0 0 1 17 14H5M9.5 9.5L5 14L9.5 18.5',
  go: 'M4.5 12H19.5M13.5 6L19.5 12L13.5 18',
  search: `${circle(10.5, 10.5, 6)}M15 15L19.8 19.8`,
  send: 'M4.5 5L20.5 12L4.5 19L7 12ZM7 12H12.5',
  next: 'M3.5 12H16M11 7L16 12L11 17M20 6.5V17.5',
  previous: 'M20.5 12H8M13 7L8 12L13 17M4 6.5V17.5',
  done: 'M4.8 12.6L9.6 17.4L19.2 7.2',
  left: 'M14.5 6L8.5 12L14.5 18',
  right: 'M9.5 6L15.5 12L9.5 18',
  up: 'M6 14.5L12 8.5L18 14.5',
  down: 'M6 9.5L12 15.5L18 9.5',
  space: 'M4.5 11V13.5A1.5 1.5 0 0 0 6 15H18A1.5 1.5 0 0 0 19.5 13.5V11',
};
const SHIFT_ICONS = {
  off: { lines: SHIFT },
  once: { lines: SHIFT, solid: true },
  locked: { lines: 'M12 3L4.4 11H8.6V16H15.4V11H19.6ZM8.6 20.2H15.4', solid: true },
};

const GRID = 24;
const WEIGHT = 1.8;
const OUTLINE = 2.6;

export function paintIcon(pen, name, shift, { x, y, size }, { ink, outline }) {
  const { lines, solid } = name === 'shift' ? SHIFT_ICONS[shift] : { lines: ICONS[name] };
  pen.at({ x: x - size / 2, y: y - size / 2, scale: size / GRID }, () => {
    if (outline) pen.draw(lines, { color: outline, stroke: WEIGHT + OUTLINE });
    if (solid) pen.draw(lines, { color: ink });
    pen.draw(lines, { color: ink, stroke: WEIGHT });
  });
}
