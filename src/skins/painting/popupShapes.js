import { HEART, STAR, circle, roundedBox } from './outlines';

/** Centred on the origin. `reach` is [sideways, up, down]; the letter is `size` tall, centred at `textY`. */
export const POPUPS = {
  card: {
    outline: roundedBox({ x: -25, y: -29, width: 50, height: 58 }, 13),
    reach: [25, 29, 29],
    textY: 0,
    size: 32,
  },
  circle: { outline: circle(0, 0, 29), reach: [29, 29, 29], textY: -0.5, size: 30 },
  heart: { outline: HEART, reach: [32, 27, 29], textY: -1, size: 26 },
  drop: {
    outline: 'M0 33C-6 24-26 13-26-7A26 26 0 0 1 26-7C26 13 6 24 0 33Z',
    reach: [26, 33, 33],
    textY: -7,
    size: 28,
  },
  star: { outline: STAR, reach: [35, 36, 30], textY: -0.5, size: 25 },
  cloud: {
    outline: 'M-19 24A17 17 0 0 1-24-9A20 20 0 0 1 13-18A14 14 0 0 1 27-6A16 16 0 0 1 20 24Z',
    reach: [36, 29, 24],
    textY: 0.5,
    size: 27,
  },
};
