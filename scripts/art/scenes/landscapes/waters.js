import { fade } from '../../core/colour';
import { FREE, scene } from '../../core/scene';
import { at, line, path } from '../../core/shapes';
import { crowd, placed } from '../../kit/arrange';
import { flock, wanderer } from '../../kit/beasts';
import { cottage, tent } from '../../kit/buildings';
import { mist, streaks, wisps } from '../../kit/clouds';
import { bulb, campfire } from '../../kit/lamps';
import { ridge } from '../../kit/land';
import { FOREST, light, MIST, NIGHT } from '../../kit/lights';
import { boulder, cliff, peak } from '../../kit/mountains';
import { fern } from '../../kit/plants';
import { moon, rays, sky, stars, sun } from '../../kit/sky';
import { foliage, pine, tones, tree } from '../../kit/trees';
import { sailboat } from '../../kit/vehicles';
import { mirrored, waterfall } from '../../kit/water';
import { motes } from '../../kit/weather';

export const waters = [
  scene(
    'Alpine Dawn',
    'lake',
    light('#1f4a8f #5f8fc9 #e9b9c0 #ffd9ae', '#b5b5d9 #4f6fa8 #24456f #0c1c38', '#ffd3b8'),
    [
      mirrored(
        510,
        [
          sky(440),
          stars(50, 160),
          sun(130, 350, 26, '#fff0d6'),
          streaks([90, 300], { colour: '#ffc9bd', count: 11, opacity: 0.7 }),
          peak(310, 280, 510, { depth: 0.2, foot: 0.05 }),
          peak(940, 230, 510, { depth: 0.28, foot: 0.05 }),
          peak(620, 130, 510, { depth: 0.45, snow: 0.52, foot: 0.1 }),
          wisps([330, 480], '#ffe3d9', 0.6),
          ridge([410, 470, 492, 475, 410], 0.42, { cover: pine(0.42), size: 28, swell: 8, haze: 0.3 }),
          mist(496, 34, 0.45),
          ridge([450, 500, 600, 600, 505, 455], 0.72, { cover: pine(0.72), size: 66, swell: 5, haze: 0.1 }),
        ],
        { water: [fade('#3fa9c4', 0.12), fade('#0f4a6b', 0.75)], ripple: 16 },
      ),
      flock(330, 190, 6, 0.6, 22),
      ridge([700, 780, 850, 860, 800, 730], 1, { haze: 0 }),
      placed(pine(0.97), [30, 750, 470], [125, 775, 330], [200, 815, 220], [1050, 770, 400], [965, 795, 250]),
    ],
    FREE,
  ),
  scene('Hidden Falls', 'waterfall', FOREST, [
    mirrored(
      640,
      [
        sky(400),
        ridge(210, 0.15, { cover: tree(0.2, 0.3), size: 110 }),
        ridge(250, [0.55, 0.7], { swell: 6 }),
        waterfall(540, [244, 650], 170),
        cliff('left', 440, 240, 0.65, { lean: -50, cover: tree(0.45), size: 150 }),
        cliff('right', 640, 230, 0.7, { lean: -50, cover: tree(0.5), size: 150 }),
        [
          [-20, 330],
          [760, 1100],
        ].map((x) =>
          crowd((near) => foliage(tones(0.45 + near * 0.2)), {
            count: 22,
            x,
            y: [300, 620],
            size: [70, 170],
          }),
        ),
      ],
      { water: [fade('#5fd9c4', 0.5), fade('#0c5a5c', 0.9)] },
    ),
    mist(630, 70, 0.5, '#fff'),
    rays(700, -100, { angles: [90, 125] }),
    placed(boulder(0.85), [190, 740, 220], [900, 730, 180]),
    placed(fern(0.95), [60, 840, 330], [1020, 840, 300]),
  ]),
  scene('Quiet Fjord', 'lake', MIST, [
    mirrored(
      520,
      [
        sky(480),
        peak(560, 250, 520, { depth: 0.15 }),
        peak(850, 120, 540, { depth: 0.45, spread: 0.7, snow: 0.25 }),
        peak(190, 70, 540, { depth: 0.55, spread: 0.75, snow: 0.25 }),
        wisps([220, 420], '#fff', 0.9),
        ridge([560, 560, 540, 500, 480], 0.75, { swell: 4 }),
        placed(cottage('#c93a32', 0.9), [760, 512, 52], [860, 508, 64], [980, 496, 54]),
      ],
      { water: [fade('#2f7f8c', 0.3), fade('#0f3a48', 0.85)] },
    ),
    at(400, 580, 70, sailboat('#fff')),
  ]),
  scene('Lakeside Camp', 'lake', NIGHT, [
    mirrored(480, [
      sky(480),
      stars(300, 440),
      moon(250, 170, 42),
      peak(720, 220, 480, { depth: 0.3 }),
      ridge(465, 0.6, { cover: pine(0.6), size: 56, swell: 8 }),
    ]),
    ridge([760, 690, 590, 560], 0.92, { haze: 0 }),
    placed(pine(1), [1010, 600, 420], [915, 590, 280]),
    at(770, 640, 120, tent('#ffa63c')),
    at(590, 690, 66, campfire),
    motes(14, '#ffb53c', { x: [560, 630], y: [520, 640], size: [5, 12] }),
  ]),
  scene(
    'Karst River',
    'lake',
    light('#e9b9a0 #f6dfbd #f6efd2', '#c3d2b8 #79a596 #35696a #12303a', '#fff6dc'),
    [
      mirrored(530, [
        sky(500),
        sun(640, 250, 36),
        ridge([420, 260, 440, 330, 470, 300, 430, 250, 400], 0.08, { rough: 4, span: 70, haze: 0.8 }),
        ridge([200, 460, 250, 500, 520, 520, 330, 490, 190, 330], 0.36, { rough: 4, span: 60, haze: 0.7 }),
        ridge([330, 500, 540, 540, 540, 520, 420], 0.7, { cover: foliage(tones(0.7)), size: 36, swell: 6 }),
      ]),
      at(520, 620, 100, [
        path('M-110-14Q0 4 110-16Q70 10 0 10T-110-14Z', 1),
        at(40, 0, 74, wanderer(1)),
        line('M20-90L80 26M22-68L42-80L60-66Z', 1, 3),
        at(-70, -34, 40, bulb('#ffb347')),
      ]),
      flock(420, 200, 5),
    ],
  ),
];
