import { LEFT, RIGHT } from '../core/canvas';
import { deep, fade, pale, sideways } from '../core/colour';
import { bezier, lerp, polar } from '../core/geometry';
import { circle, glow, line, path } from '../core/shapes';
import { along, many } from './arrange';

export const LAMPLIGHT = '#ffd98a';

export const searchlight = (colour = 'glow') =>
  path('M0 0L100-9V9Z', sideways(fade(colour, 0.7), fade(colour, 0.2), fade(colour, 0)));

export const streetLamp = (post = 1) => [
  glow(0, -88, 42, LAMPLIGHT, 0.75),
  path('M-3 0L-1-14V-82H1V-14L3 0ZM-6-94L0-101L6-94Z', post),
  path('M-3-82L-5-94H5L3-82Z', pale(LAMPLIGHT, 0.5)),
];

/** A sagging line between two heights, hung with a motif. */
export const garland = ([from, to], sag, count, size, motif) => {
  const [start, control, end] = [
    [LEFT, from],
    [540, lerp(from, to, 0.5) + sag * 2],
    [RIGHT, to],
  ];
  return [
    line(`M${start}Q${control} ${end}`, fade(1, 0.7), 2),
    along(bezier(start, control, end), count, size, motif),
  ];
};

export const bulb = (colour) => [glow(0, 22, 110, colour, 0.7), circle(0, 22, 20, pale(colour, 0.5))];
export const pennant = (colour) => path('M-36 0H36L0 90Z', [colour, deep(colour, 0.06)]);

export const firework = (colour) => [
  glow(0, 0, 75, colour, 0.45),
  many(110, (random, index) => {
    const [angle, reach] = [index * 137.5, 50 * Math.sqrt(random.between(0.1, 1))];
    const [x, y] = polar(angle, reach);
    const trail = `M${polar(angle, reach * 0.5)}Q${x} ${y} ${x * 1.03} ${y + 3}`;
    return [line(trail, colour, 0.5, { opacity: 0.8 }), circle(x * 1.03, y + 3, 0.65, pale(colour, 0.7))];
  }),
];

export const campfire = [
  glow(0, -30, 330, '#ff9a3c', 0.6),
  line('M-34 0L30-12M34 0L-30-12', '#4a2418', 11),
  path('M0-100C8-70 34-58 28-28Q22-8 0-8Q-28-10-28-36Q-26-50-18-62Q-14-50-9-50Q-12-76 0-100Z', [
    '#ff6a2b',
    '#ffb53c',
  ]),
  path('M2-62Q22-30 12-16Q0-6-12-16Q-18-32 2-62Z', '#fff0a8'),
];
