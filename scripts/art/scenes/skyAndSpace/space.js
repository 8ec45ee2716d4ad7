import { fade, sideways } from '../../core/colour';
import { bezier, ribbon } from '../../core/geometry';
import { FREE, scene } from '../../core/scene';
import { at, band, circle, glow, group, path, ring } from '../../core/shapes';
import { crowd, many, placed } from '../../kit/arrange';
import { ridge } from '../../kit/land';
import { SPACE } from '../../kit/lights';
import { crater } from '../../kit/mountains';
import { figure } from '../../kit/parts';
import { flare, meteor, sky, stars, sun } from '../../kit/sky';
import { belts, blackHole, continents, galaxy, nebula, planet } from '../../kit/space';

const EARTH = planet('#1f6fd0', { surface: continents('#5fae6a'), air: '#6fc4ff' });
const MOON = planet('#d9d6e3', {
  surface: continents('#a9a6bd', fade('#fff', 0.4), 0.07),
  air: fade('#fff', 0),
});
const GIANT = planet('#e9b98a', {
  surface: belts(['#fbe6c0', '#e8a877', '#b9667a', '#f3cfa0']),
  rings: '#f3d3b5',
  air: '#ff9db0',
});

export const space = [
  scene(
    'Ringed Giant',
    'planets',
    SPACE,
    [
      sky(),
      nebula(
        [130, 180, 620, '#c04aa8'],
        [960, 680, 640, '#2f7fe0'],
        [420, 720, 420, '#6a45d9'],
        [60, 90, 260, '#ffb59a'],
      ),
      stars(520),
      at(130, 130, 300, flare('#ffe3cf')),
      at(610, 400, 400, GIANT, { turn: -17 }),
      at(150, 660, 96, planet('#7fc4e8', { surface: continents('#cfeaf5') })),
      at(950, 150, 46, MOON),
      at(420, 120, 240, meteor(), { turn: 160, opacity: 0.7 }),
    ],
    FREE,
  ),
  scene('Rose Nebula', 'deep space', SPACE, [
    sky(),
    nebula(
      [420, 380, 620, '#ff4a8c'],
      [760, 300, 560, '#ff5f7a'],
      [560, 400, 420, '#ff7ac4'],
      [200, 660, 480, '#5a4ae0'],
      [560, 380, 220, '#ffe9d6'],
    ),
    stars(600),
    placed(flare('#ffe9f6'), [560, 370, 380], [330, 480, 150], [800, 240, 200]),
  ]),
  scene('Spiral Galaxy', 'deep space', SPACE, [
    sky(),
    stars(500),
    at(540, 400, 1040, galaxy('#ffd9a0', '#5f8cff'), { turn: -22, squash: 0.5 }),
    at(930, 680, 110, glow(0, 0, 50, '#ffd9e9', 1, 0.3), { turn: 30 }),
  ]),
  scene('Earthrise', 'planets', SPACE, [
    band('#04040f'),
    stars(300),
    at(640, 340, 380, EARTH),
    ridge([540, 570, 590, 560], ['#a9a8b8', '#55546b'], { rough: 4 }),
    ridge(660, ['#8f8ea3', '#34334a'], { rough: 3 }),
    crowd(() => crater, { count: 26, y: [610, 800], size: [40, 220] }),
  ]),
  scene('Great Comet', 'deep space', SPACE, [
    sky(),
    nebula([900, 120, 520, '#2a4ab0']),
    stars(460),
    at(
      330,
      520,
      100,
      [
        group(
          { blur: 7 },
          many(26, (random) =>
            path(
              ribbon(
                bezier(
                  [0, 0],
                  [-400, random.around(30)],
                  [-random.between(600, 950), random.between(-60, 190)],
                ),
                (t) => 14 + t * 50,
              ),
              sideways(fade('#6fa8ff', 0), fade(random.pick(['#8ff0ff', '#c4b0ff']), 0.22)),
            ),
          ),
        ),
        glow(0, 0, 130, '#8ff0ff', 1),
        glow(0, 0, 44, '#fff', 1),
        circle(0, 0, 11, '#fff'),
      ],
      { turn: 150 },
    ),
  ]),
  scene('Solar Family', 'planets', SPACE, [
    sky(),
    stars(360),
    [330, 430, 560, 690, 860, 1070].map((radius) =>
      ring(-60, 405, radius, radius * 0.8, fade('glow', 0.22), 1.5),
    ),
    sun(-60, 405, 240, '#ffb23c'),
    at(262, 350, 40, MOON),
    at(355, 490, 64, planet('#e8b86a')),
    at(485, 305, 86, EARTH),
    at(610, 535, 62, planet('#e0653c', { surface: continents('#a8402a', fade('#fff', 0.2)) })),
    at(780, 260, 180, planet('#e3b88f', { surface: belts(['#f6e6cf', '#c9784a']) })),
    at(960, 590, 120, planet('#8fdce8', { rings: '#cfeef5' }), { turn: -30 }),
  ]),
  scene('Orbit Sunrise', 'planets', SPACE, [
    band('#03040f'),
    stars(300),
    at(540, 1500, 2160, [
      circle(0, 0, 51.2, '#3f9bff', { blur: 0.7 }),
      circle(0, 0, 50.2, '#cfeeff', { blur: 0.12 }),
      group(
        { clip: circle(0, 0, 50, '#000') },
        circle(0, 0, 50, '#14509f'),
        continents('#2f6b5c', '#dcebff', 0.16),
      ),
    ]),
    band([fade('#03040f', 0), fade('#03040f', 0.8)], 480),
    sun(680, 424, 16, '#ffd9a0'),
    glow(680, 424, 620, '#fff', 0.9, 0.025),
    at(250, 300, 130, figure('satellite', 0.25)),
  ]),
  scene('Event Horizon', 'deep space', SPACE, [
    band('#05030f'),
    nebula([200, 700, 520, '#5a1f66']),
    stars(380),
    at(540, 400, 440, blackHole('#ffa63c'), { turn: -12 }),
  ]),
];
