import { between, fade } from '../../core/colour';
import { steps } from '../../core/geometry';
import { FROSTED, scene } from '../../core/scene';
import { at, band, circle, line, outline, rect } from '../../core/shapes';
import { along, placed, tiled } from '../../kit/arrange';
import { flock, sittingCat } from '../../kit/beasts';
import { skyline, terrace } from '../../kit/buildings';
import { mist, streaks, wisps } from '../../kit/clouds';
import { turret } from '../../kit/fairytale';
import { bulb, garland, LAMPLIGHT, streetLamp } from '../../kit/lamps';
import { clockTower, domedHall, ironTower, viaduct, waterTower } from '../../kit/landmarks';
import { BLUSH, EMBER, light, POLAR } from '../../kit/lights';
import { fern, sprig } from '../../kit/plants';
import { crescent, moon, sky, stars, sun } from '../../kit/sky';
import { flatWindow, isometricBlock, streetPlan } from '../../kit/streets';
import { tree } from '../../kit/trees';
import { sailboat } from '../../kit/vehicles';
import { glitter, mirrored, ocean } from '../../kit/water';
import { PASTELS } from './common';

export const landmarks = [
  scene('Paris Rooftops', 'landmark', BLUSH, [
    sky(560),
    sun(260, 400, 44),
    streaks([80, 340], { colour: '#fff' }),
    skyline(580, 110, 0.1, { width: 36, windows: 0 }),
    at(680, 590, 500, ironTower(0.65)),
    terrace(690, 150, [0.1, 0.16, 0.05], { slate: 0.5 }),
    mist(680, 70, 0.5),
    terrace(930, 290, ['#fbe6d6', '#f0d3c4'], { slate: '#66608f' }),
    flock(400, 230, 8),
  ]),
  scene(
    'Tiny Downtown',
    'from above',
    light('#dfe6f0 #f3f0ea', '#b9c4dc #8794bd #56628f #2c3359', '#fff'),
    [
      band('#aab4cc'),
      tiled(isometricBlock(PASTELS, tree('#5fb56f')), {
        size: 220,
        down: 63.5,
        stagger: true,
        y: [-20, 1000],
      }),
    ],
    FROSTED,
  ),
  scene(
    'Street Map',
    'from above',
    light('#f6f1e6 #f6f1e6', '#d9d0bd #a8a08f #6b665c #33302b', '#fff'),
    [
      sky(),
      streetPlan(-18, ['#e6dcc9', '#e6dcc9', '#ddd0b8', '#ecd3c0', '#e6dcc9', '#c4dcb0']),
      [
        ['#f6f1e6', 104],
        ['#9fd0e6', 86],
      ].map(([colour, width]) => line('M-30 620C260 700 330 360 600 430S900 300 1110 130', colour, width)),
      line('M-20 200L1100 640M380-20L620 840', '#ffcf6a', 16),
      [
        ['M120-20V330L300 510H820L1000 690V840', '#e8604f'],
        ['M-20 440H180L480 140H1100', '#3f7fc9'],
      ].map(([route, colour]) => line(route, colour, 9)),
      placed(
        circle(0, 0, 50, '#fff', outline(1, 24)),
        [120, 160, 22],
        [205, 415, 28],
        [520, 510, 22],
        [820, 510, 22],
        [480, 140, 22],
        [820, 140, 22],
      ),
    ],
    FROSTED,
  ),
  scene('Night Windows', 'rooftops', light('#2a2347 #3a2c52', '#6b5a85 #453a66 #2a2347 #141026', '#ffe0b0'), [
    sky(),
    tiled(rect(-47, -17, 94, 34, fade('#c9705f', 0.16)), { size: 50, down: 20, stagger: true }),
    tiled(flatWindow([sittingCat(0.9), sprig(0.9), null, fern(0.9), null]), {
      size: 200,
      across: 188,
      down: 205,
      y: [100, 720],
    }),
  ]),
  scene(
    'Clock Tower',
    'landmark',
    light('#2a4463 #6f8fa3 #e9cfa8', '#9fa8a8 #5f7280 #35455a #161f30', '#ffeec9'),
    [
      mirrored(610, [
        sky(560),
        wisps([40, 380], 'glow', 0.5),
        skyline(600, 200, 0.15, { windows: 0.1 }),
        steps([400, 1100], 44, (x, n) => at(x, 590, 200, turret(0, n % 4 ? 66 : 92, 12, 0.6, 0.75))),
        rect(380, 500, 740, 100, 0.62),
        at(330, 600, 500, clockTower(0.62)),
        viaduct(540, 150, 0.88, 611),
        along((t) => [t * 1050 + 20, 540], 8, 70, streetLamp()),
      ]),
      flock(700, 220, 6),
    ],
  ),
  scene('Domes at Dusk', 'landmark', EMBER, [
    band(between(0, 600, ['#4a2f6b', '#d9667a', '#ffc47f'])),
    crescent(860, 170, 36),
    at(180, 560, 190, domedHall('#c96a6f')),
    at(520, 570, 390, domedHall('#6b2f52')),
    terrace(640, 110, ['#57264a', '#63304f'], { slate: '#3f1c3d', lamps: 0.6 }),
    ocean(638, ['#e08a70', '#3f1f4a']),
    glitter(520, 640, { spread: 400, colour: LAMPLIGHT }),
    at(840, 720, 80, sailboat('#3f1c3d')),
    flock(250, 200, 7, '#4a2044'),
  ]),
  scene('Rooftop Cat', 'rooftops', POLAR, [
    sky(640),
    stars(140, 400),
    moon(430, 330, 130, '#fff3d0'),
    skyline(760, 420, 0.3, { width: 50, centre: 900 }),
    skyline(800, 300, 0.55, { width: 74, spread: 1200 }),
    skyline(840, 200, 0.85, { width: 90, spread: 1600, haze: 0 }),
    rect(-30, 520, 560, 320, 1),
    placed(flatWindow([sprig(0.9), null]), [90, 720, 150], [260, 720, 150], [430, 720, 150]),
    rect(-30, 506, 580, 20, 1),
    at(440, 508, 170, sittingCat(1)),
    at(140, 508, 270, waterTower(0.95)),
    garland([520, 560], 50, 16, 34, bulb(LAMPLIGHT)),
  ]),
];
