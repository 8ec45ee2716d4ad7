import { fade } from '../../core/colour';
import { scene } from '../../core/scene';
import { at, band, circle, path, rect } from '../../core/shapes';
import { placed, scatter } from '../../kit/arrange';
import { flock } from '../../kit/beasts';
import { clouds, streaks, wisps } from '../../kit/clouds';
import { ridge } from '../../kit/land';
import { BLUSH, FROST, GOLDEN, NOON, STORM } from '../../kit/lights';
import { silhouette } from '../../kit/parts';
import { whale } from '../../kit/seaLife';
import { moon, rays, sky, sun } from '../../kit/sky';
import { sailboat, tallShip } from '../../kit/vehicles';
import { glitter, iceberg, mirrored, ocean, ripples, swell } from '../../kit/water';
import { lightning, rain } from '../../kit/weather';

export const offshore = [
  scene('Regatta', 'sailing', NOON, [
    sky(470),
    clouds([
      [200, 440, 520, 34],
      [860, 430, 460, 22],
      [700, 150, 240, 14],
    ]),
    ocean(460, ['#4fb4dc', '#1674b8', '#0c4a8c']),
    at(190, 490, 110, sailboat('#ffd76a', '#fff')),
    at(880, 510, 170, sailboat('#ff7a6b', '#fff'), { turn: 4 }),
    at(520, 610, 400, sailboat('#fff', '#16325c'), { turn: 6 }),
    swell([625, 790], ['#1f86c4', '#0c4a8c'], { count: 4, height: [12, 30] }),
    flock(280, 190, 5, '#fff', 40),
  ]),
  scene('Storm Passage', 'sailing', STORM, [
    sky(500),
    moon(780, 190, 50),
    wisps([40, 340], 0.7, 1),
    lightning([200, 20], [150, 440]),
    swell([480, 520], ['#3f6b7a', '#2f5a6b'], { count: 2, height: [20, 34] }),
    at(560, 560, 400, tallShip(0.95, '#c4ccd0'), { turn: -10 }),
    swell([570, 800], ['#2a6170', '#0c2434'], { count: 4, height: [44, 84], foam: 0.9 }),
    rain(260),
  ]),
  scene('Dolphin Dawn', 'open water', BLUSH, [
    sky(500),
    sun(540, 470, 80),
    clouds(
      [
        [140, 470, 420],
        [950, 470, 400],
      ],
      ['#fff', '#e9b9d6'],
    ),
    ocean(490, ['#c4b8e8', '#6f8fd6', '#35559f']),
    glitter(540, 490),
    placed(silhouette('dolphin', '#46559a'), [400, 540, 250, 14], [680, 490, 170, 50]),
    placed(ripples('#fff'), [330, 570, 260], [640, 540, 170]),
    scatter(circle(0, 0, 50, '#fff'), { count: 40, x: [270, 390], y: [480, 570], size: [2, 8] }),
    swell([700, 800], ['#5573c0', '#2f4a94'], { count: 2 }),
  ]),
  scene('Drifting Ice', 'polar', FROST, [
    sky(360),
    sun(850, 250, 28),
    streaks([60, 240], { colour: '#fff' }),
    band(['#3fb0d6', '#135a9c', '#081f52'], 370),
    rays(560, 100, { angles: [55, 125], strength: 0.2 }),
    at(480, 370, 330, iceberg, { squash: -1.25, flip: true, opacity: 0.3 }),
    at(480, 372, 260, iceberg),
    at(900, 372, 70, iceberg, { flip: true }),
    at(110, 372, 50, iceberg),
    band([fade('#fff', 0.7), fade('#fff', 0)], 368, 386),
    at(850, 600, 260, whale('#0c3570', '#6fb0d9'), { flip: true }),
  ]),
  scene('Last Dive', 'open water', GOLDEN, [
    mirrored(
      540,
      [
        sky(520),
        sun(330, 400, 50),
        streaks([120, 360]),
        ridge([500, 540, 540, 480, 430], 0.2, { rough: 4 }),
        at(
          640,
          545,
          300,
          path(
            'M-16 0Q-6-30-10-48C-40-52-62-66-70-92C-48-78-16-90 0-70C16-90 48-80 72-96C62-66 40-52 12-48Q10-24 22 0Z',
            [0.8, 1],
          ),
          { turn: 5 },
        ),
      ],
      { ripple: 44, water: [fade('#c96a3c', 0.3), fade('#3a2438', 0.9)] },
    ),
    scatter(rect(-2, 0, 4, 100, [fade('glow', 0.8), fade('glow', 0)]), {
      count: 40,
      x: [470, 840],
      y: [350, 430],
      size: [30, 110],
    }),
    at(650, 548, 420, ripples('glow', 0.1)),
    glitter(330, 540),
    flock(220, 230),
  ]),
];
