import { fade, lit, radial, shaded, sideways } from '../core/colour';
import { times } from '../core/geometry';
import { at, circle, line, path, rect } from '../core/shapes';
import { placed } from './arrange';
import { LAMPLIGHT } from './lamps';

/** A three-master that sails to the right. */
export const tallShip = (hull, canvas) => {
  const sail = (y, width, height) =>
    path(
      `M${-width} ${y}H${width}q6 ${height / 2} 2 ${height}Q3 ${y + height - 4} ${-width - 1} ${y + height}q5 ${-height / 2} 1 ${-height}Z`,
      sideways(shaded(canvas, 0.3), canvas, lit(canvas)),
    );
  const mast = [
    line('M0 0V-86', hull, 1.2),
    path('M0-86l11 2l-11 2.5Z', '#c9453a'),
    sail(-78, 8, 14),
    sail(-62, 11.5, 19),
    sail(-41, 15, 25),
  ];
  return [
    line('M-46-24L-27-72L0-98L26-84L66-26M0-98L-14-12M26-84L36-14', hull, 0.3),
    path('M30-78Q52-50 62-29L41-32Q40-54 30-78Z', canvas),
    placed(mast, [-27, -12, 72], [26, -10, 86], [0, -12, 102]),
    line('M42-17L67-26', hull, 1.2),
    path('M-50-28L-32-25V-19H-22V-14Q4-11 30-15V-19L48-21Q42-2 28 3H-36Q-46-8-50-28Z', [
      lit(hull, 0.15),
      hull,
    ]),
    line('M-44-13Q0-3 42-12', lit(hull, 0.4), 0.7),
    times(9, (n) => rect(-30 + n * 7, -5.5, 2, 2, fade(LAMPLIGHT, 0.7))),
    times(3, (n) => rect(-45 + n * 4, -22, 2.4, 3.4, LAMPLIGHT)),
  ];
};

export const sailboat = (sail, hull = 0.9) => [
  path('M2-100Q30-60 36-14H2Z', sideways(sail, shaded(sail, 0.18))),
  path('M-2-90Q-34-50-38-14Q-20-19-2-14Z', lit(sail)),
  line('M0-102V-8', hull, 1.4),
  path('M-44-10H42L33 1H-30Z', hull),
];

/** Carriages, 100 long each, that run right from the origin. */
export const train = (cars, body, stripe) =>
  times(cars, (n) =>
    at(n * 102, 0, 100, [
      [14, 26, 74, 86].map((x) => circle(x, -3, 3.4, 1)),
      rect(0, -32, 100, 28, [lit(body), body], { rx: 6 }),
      rect(0, -13, 100, 4, stripe),
      times(6, (pane) => rect(6 + pane * 15.4, -27, 11, 11, LAMPLIGHT, { rx: 2 })),
    ]),
  );

export const hotAirBalloon = (first, second) => {
  const gore = (width, fill) =>
    path(
      `M0-50C${width * 1.3}-50 ${width * 1.35}-4 ${width / 5} 30H${-width / 5}C${-width * 1.35}-4 ${-width * 1.3}-50 0-50Z`,
      fill,
    );
  return [
    line('M-7 30L-4 42M7 30L4 42', '#4a3328', 0.8),
    rect(-5.5, 41, 11, 9, '#7a4e32', { rx: 2 }),
    [38, 30, 19, 7].map((width, index) => gore(width, index % 2 ? second : first)),
    gore(38, radial([fade('glow', 0.4), fade(1, 0), fade(1, 0.5)], { cx: 0.35, cy: 0.3, r: 0.8 })),
  ];
};
