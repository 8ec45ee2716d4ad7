import { scene } from '../../core/scene';
import { at, glow } from '../../core/shapes';
import { flock } from '../../kit/beasts';
import { cloudBank, clouds, streaks, wisps } from '../../kit/clouds';
import { light, NOON, SUNSET } from '../../kit/lights';
import { meteor, rainbow, sky, stars, sun } from '../../kit/sky';
import { hotAirBalloon } from '../../kit/vehicles';

export const day = [
  scene(
    'Balloon Morning',
    'clouds',
    light('#5fa8dc #bcd9ea #ffdcb8', '#f3d0c4 #c9a9c4 #8a7aa8 #3d3560', '#fff3dc'),
    [
      sky(620),
      sun(180, 520, 36),
      cloudBank(640, { rows: 3 }),
      at(680, 340, 400, hotAirBalloon('#e8504a', '#fff0d6')),
      at(300, 290, 200, hotAirBalloon('#2fa5a8', '#ffd76a')),
      at(950, 500, 130, hotAirBalloon('#7a5fc9', '#ffc4d6')),
      at(450, 520, 80, hotAirBalloon('#f29a3c', '#fff')),
      at(110, 140, 66, hotAirBalloon('#e86a9a', '#fff')),
    ],
  ),
  scene('Cloud Sea', 'clouds', SUNSET, [
    sky(470),
    stars(40, 160),
    sun(540, 420, 54),
    streaks([180, 380], { colour: '#ffb08a' }),
    cloudBank(470, { colours: ['#ffc9a0', '#8a3f7f'], rows: 5, size: 36, gap: 76 }),
    glow(540, 470, 420, 'glow', 0.5, 0.4),
  ]),
  scene('Summer Tower', 'clouds', NOON, [
    sky(),
    wisps([20, 300], '#fff', 0.4),
    clouds(
      [
        [620, 720, 900, 58],
        [140, 760, 560, 34],
      ],
      ['#fff', '#a9c6ec'],
    ),
    cloudBank(770, { colours: ['#fff', '#bcd6f2'], rows: 1 }),
    at(330, 150, 420, meteor('#fff'), { turn: -18 }),
    flock(200, 400, 5, '#fff'),
  ]),
  scene(
    'After the Rain',
    'clouds',
    light('#5f9fdc #a9d3f0 #e9f3fb', '#dce6f7 #b0c0e6 #7a8cc0 #3d4a80', '#fff'),
    [
      sky(),
      rainbow(540, 760, 560, { width: 24, opacity: 0.85 }),
      rainbow(540, 760, 720, { opacity: 0.2, blur: 10 }),
      clouds([
        [90, 700, 600, 36],
        [1000, 690, 600, 40],
      ]),
      cloudBank(690, { rows: 2 }),
      flock(560, 470, 7, 0.8),
    ],
  ),
];
