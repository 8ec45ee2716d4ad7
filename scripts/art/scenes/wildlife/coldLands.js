import { between, fade, mix } from '../../core/colour';
import { blob } from '../../core/geometry';
import { scene } from '../../core/scene';
import { at, circle, glow, group, path } from '../../core/shapes';
import { crowd, placed } from '../../kit/arrange';
import { eagle, grizzly, wolf } from '../../kit/beasts';
import { streaks, wisps } from '../../kit/clouds';
import { groundShadow, ridge } from '../../kit/land';
import { DAWN, light, MORNING, NIGHT } from '../../kit/lights';
import { emperorPenguin } from '../../kit/markedAnimals';
import { cliff, peak } from '../../kit/mountains';
import { moon, sky, stars, sun } from '../../kit/sky';
import { pine } from '../../kit/trees';
import { iceberg, mirrored } from '../../kit/water';
import { snow } from '../../kit/weather';

export const coldLands = [
  scene('Moon Howl', 'mountains', NIGHT, [
    sky(680),
    stars(220, 600),
    moon(560, 340, 200),
    peak(900, 450, 740, { depth: 0.25 }),
    ridge(700, 0.5, { cover: pine(0.5), size: 110 }),
    cliff('left', 640, 530, 0.97, { lean: -260 }),
    at(540, 534, 250, wolf(1)),
    ridge(820, 1, { cover: pine(1), size: 190, x: [640, 1100] }),
  ]),
  scene(
    'Polar Walk',
    'polar',
    light('#27508f #7fa9d6 #ffd9cf', '#d9e0f3 #8fb0dc #4a78b5 #1c3a70', '#fff3e9'),
    [
      mirrored(
        590,
        [
          sky(520),
          sun(850, 470, 30),
          streaks([120, 380], { colour: '#ffe3e0' }),
          placed(iceberg, [130, 560, 170], [980, 560, 80]),
          ridge(556, ['#fff', 0.2], { swell: 4 }),
          group(
            { rim: ['#fff', 0, 5], shadow: [fade(0.7, 0.6), 1, 3] },
            at(570, 572, 190, grizzly(between(-100, 0, ['#fffaf0', '#c4cde6']))),
            at(290, 572, 90, grizzly(between(-100, 0, ['#fffaf0', '#c4cde6']))),
          ),
          placed(circle(0, 0, 50, 1), [722, 434, 7], [760, 458, 12], [362, 507, 4], [380, 518, 6]),
        ],
        { water: [fade(0.6, 0.4), fade(1, 0.85)] },
      ),
      crowd(() => (random) => at(0, 0, 100, path(blob(random, 50), ['#fff', 0.1]), { squash: 0.16 }), {
        count: 12,
        y: [630, 810],
        size: [90, 260],
      }),
    ],
  ),
  scene('Emperor Colony', 'polar', DAWN, [
    sky(480),
    peak(760, 200, 500, { depth: 0.15, snow: 0.9, spread: 1.6 }),
    ridge(490, ['#fbe9ee', '#9fa3d9'], { swell: 8 }),
    crowd((near) => [glow(0, 0, 40, 1, 0.4, 0.16), emperorPenguin(mix(0.95, 'haze', 0.45 - near * 0.45))], {
      count: 30,
      y: [505, 600],
      size: [44, 130],
    }),
    groundShadow(500, 700, 260),
    at(400, 700, 360, emperorPenguin(1)),
    at(610, 704, 190, emperorPenguin('#8f93ad'), { flip: true }),
    snow(110),
  ]),
  scene('Eagle Heights', 'mountains', MORNING, [
    sky(520),
    peak(820, 330, 680, { depth: 0.25 }),
    peak(240, 400, 700, { depth: 0.35 }),
    wisps([520, 760], '#fff', 0.9),
    ridge([700, 790, 720], 0.75, { cover: pine(0.75), size: 90 }),
    at(470, 300, 600, eagle(['#5f4030', '#2f1f1c'], '#fffaf0'), { turn: 14 }),
    at(900, 130, 100, eagle(0.5), { turn: -20 }),
  ]),
];
