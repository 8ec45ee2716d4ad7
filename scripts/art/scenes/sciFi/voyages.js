import { fade } from '../../core/colour';
import { FROSTED, scene } from '../../core/scene';
import { at, band, glow, group, line, path } from '../../core/shapes';
import { placed, tiled } from '../../kit/arrange';
import { wanderer } from '../../kit/beasts';
import { cloudBank, mist } from '../../kit/clouds';
import { groundShadow, ridge } from '../../kit/land';
import { ABYSS, DUSK, light, NEON, SPACE } from '../../kit/lights';
import {
  AMBER,
  astronaut,
  cruiser,
  CYAN,
  fighter,
  MAGENTA,
  rocket,
  spire,
  station,
} from '../../kit/machines';
import { sky, stars, vignette } from '../../kit/sky';
import { belts, continents, nebula, planet, warpStreaks } from '../../kit/space';
import {
  barGraph,
  circuit,
  codeRain,
  corridor,
  dial,
  gridFloor,
  hexCell,
  slicedSun,
  viewport,
  wireGlobe,
} from '../../kit/tech';

const HULL = '#8f9bbd';

export const voyages = [
  scene('Neon Horizon', 'cyberspace', NEON, [
    sky(480),
    stars(160, 380),
    at(540, 350, 400, slicedSun(['#ffe95e', '#ff8a4a', '#ff2e93'])),
    ridge([300, 400, 490, 490, 410, 290], 0.7, { rough: 4, span: 90, swell: 30, haze: 0.25 }),
    gridFloor(485, MAGENTA),
    mist(485, 30, 0.7, MAGENTA),
    at(800, 190, 90, fighter(0.5), { turn: -12 }),
  ]),
  scene('Light Speed', 'starships', SPACE, [
    sky(),
    glow(760, 340, 760, '#3a4aff', 0.8),
    warpStreaks(760, 340, ['#fff', CYAN, '#a98bff']),
    glow(760, 340, 190, '#fff', 1),
    at(440, 470, 380, fighter(HULL), { turn: -20 }),
  ]),
  scene('Deck Seven', 'interior', light('#0c1c2e #16405c', '#bfe6f2 #5a86a3 #263f5c #0a1424', '#e9fbff'), [
    corridor(540, 400, CYAN),
    glow(540, 400, 260, 'glow', 0.9),
    groundShadow(560, 560, 70),
    at(560, 560, 190, astronaut('#e9eef7')),
  ]),
  scene(
    'Mainframe',
    'cyberspace',
    light('#04161f #07303a #04161f', '#1f7a7f #11505c #0a2f3d #04121a', '#c9fff6'),
    [
      sky(),
      tiled(hexCell('#2fd9c0'), { size: 70, across: 66, down: 57, stagger: true }),
      circuit(540, 405, ['#4af0d0', '#3fa9ff', AMBER]),
      vignette(0.7),
    ],
  ),
  scene('Ring Station', 'starships', SPACE, [
    sky(),
    stars(380),
    at(200, 860, 1100, planet('#2f9fc9', { surface: continents('#d9c48a', '#fff', 0.07), air: CYAN }), {
      turn: 70,
    }),
    at(640, 360, 640, station('#c4cde3'), { turn: -18 }),
    at(220, 210, 70, fighter(HULL), { turn: 14 }),
  ]),
  scene('The Fleet', 'starships', SPACE, [
    sky(),
    nebula([800, 260, 700, '#e8603c'], [200, 640, 560, '#7a2fa8']),
    stars(300),
    placed(cruiser('#6b5a86'), [300, 170, 280, -7], [900, 640, 330, -7]),
    at(560, 420, 800, cruiser('#7f89ad'), { turn: -7 }),
    placed(fighter(HULL), [300, 630, 70, -7], [400, 690, 56, -7], [860, 190, 50, -7]),
  ]),
  scene('Liftoff', 'starships', DUSK, [
    sky(760),
    stars(200, 480),
    at(200, 200, 150, planet('#e9d9f5', { surface: continents('#b9a6d9'), night: '#232766' })),
    placed(spire(0.6, AMBER), [330, 720, 300], [850, 720, 230]),
    path('M585 480L520 760H610Z', [AMBER, '#fff']),
    at(590, 440, 330, rocket('#e9ecf7', '#e8504a'), { turn: 4 }),
    cloudBank(700, { colours: ['#ffd9a8', '#7a4a8c'], rows: 2, size: 64 }),
    glow(565, 690, 360, AMBER, 0.7, 0.5),
  ]),
  scene(
    'Code Rain',
    'cyberspace',
    light('#010a08 #03201a #010a08', '#0f5a3c #0a3a2a #052018 #010a08', '#c9ffd9'),
    [
      sky(),
      codeRain('#1fbf6a', 9, 90),
      codeRain('#3cff8f', 16, 36),
      group({ blur: 2 }, codeRain('#7dffb5', 30, 6)),
    ],
    FROSTED,
  ),
  scene('Hologram', 'interior', ABYSS, [
    band([0.9, 0.7, 1]),
    tiled(line('M-8 0H8M0-8V8', fade(CYAN, 0.25), 2), { size: 60 }),
    at(540, 390, 640, dial(CYAN, 33)),
    at(540, 390, 370, wireGlobe(CYAN)),
    placed(dial(AMBER, 14), [130, 220, 170], [960, 600, 150]),
    placed(barGraph(CYAN), [130, 620, 170], [950, 260, 170]),
    at(540, 770, 620, dial(CYAN, 10), { squash: 0.12 }),
  ]),
  scene('Observation Deck', 'interior', SPACE, [
    sky(),
    nebula([300, 300, 600, '#1f9fb0']),
    stars(320),
    at(680, 400, 420, planet('#f08a4a', { surface: belts(['#ffd9a0', '#d9503c', '#8a2f4a']) }), {
      turn: -14,
    }),
    at(400, 280, 220, cruiser(HULL)),
    viewport('#0d1026', CYAN),
    at(380, 720, 250, wanderer('#05060f')),
  ]),
];
