import { fade } from '../../core/colour';
import { times } from '../../core/geometry';
import { FREE, FROSTED, scene } from '../../core/scene';
import { at, band, group, line, rect } from '../../core/shapes';
import { assorted, crowd, placed } from '../../kit/arrange';
import { wanderer } from '../../kit/beasts';
import { cottage, skyline } from '../../kit/buildings';
import { cloudBank, mist, wisps } from '../../kit/clouds';
import { crystals } from '../../kit/fairytale';
import { dune, ridge } from '../../kit/land';
import { DUSK, light, MARS, NEON, POLAR, VIOLET } from '../../kit/lights';
import {
  AMBER,
  astronaut,
  beam,
  cruiser,
  CYAN,
  dish,
  dome,
  fighter,
  gate,
  MAGENTA,
  rocket,
  saucer,
  spire,
  walker,
} from '../../kit/machines';
import { boulder, butte } from '../../kit/mountains';
import { silhouette } from '../../kit/parts';
import { grass } from '../../kit/plants';
import { jellyfish, tentacle } from '../../kit/seaLife';
import { sky, stars, sun } from '../../kit/sky';
import { belts, milkyWay, planet } from '../../kit/space';
import { avenue } from '../../kit/streets';
import { pyramid } from '../../kit/tech';
import { pine } from '../../kit/trees';
import { mirrored } from '../../kit/water';
import { motes, rain } from '../../kit/weather';

const ALIEN = light('#0d1238 #27397f #3f9cb0 #ffd0b0', '#6f9fb8 #3f5c94 #232a63 #0b0c2b', '#ffe9d6');
const TOXIC = light('#06201f #14594a #a9d96a', '#6fae6a #2f7058 #143d3a #06171a', '#eaffb0');

export const worlds = [
  scene(
    'Far Outpost',
    'colony',
    ALIEN,
    [
      mirrored(560, [
        sky(540),
        stars(220, 380),
        at(
          790,
          250,
          520,
          planet('#d99ad6', {
            surface: belts(['#ffe0e9', '#d98ad0', '#7a6fd9']),
            air: '#ffb0e0',
            night: '#27397f',
          }),
          { turn: 20 },
        ),
        at(380, 130, 60, planet('#bfe9f5', { night: '#1a2660' })),
        mist(500, 200, 0.75, '#7fc0c4'),
        sun(170, 470, 22),
        ridge([440, 500, 470, 420], 0.08, { rough: 5, swell: 40, span: 130 }),
        placed(spire(0.22, CYAN), [330, 540, 190], [700, 540, 230], [860, 540, 160]),
        mist(530, 60, 0.6),
        placed(spire(0.66, CYAN), [540, 556, 400], [440, 556, 260], [630, 556, 290]),
        ridge(556, 0.7, { swell: 4 }),
        placed(dome(AMBER), [370, 552, 130], [730, 552, 180], [560, 554, 90]),
      ]),
      at(290, 290, 100, fighter(0.5, MAGENTA), { turn: -10 }),
      at(170, 350, 60, fighter(0.4, MAGENTA), { turn: -10 }),
      ridge([640, 700, 830, 850, 780, 690], 1, { rough: 4, haze: 0 }),
      placed(crystals(MAGENTA), [1000, 730, 110], [60, 670, 70]),
    ],
    FREE,
  ),
  scene(
    'Night Market',
    'megacity',
    NEON,
    [
      sky(520),
      skyline(520, 440, 0.15, { lamps: [CYAN] }),
      avenue(540, 480, { signs: [CYAN, MAGENTA, '#a97bff'], lamps: [CYAN, MAGENTA] }),
      mist(480, 140, 0.3, MAGENTA),
      at(560, 250, 130, fighter(0.6)),
      at(490, 350, 60, fighter(0.4, AMBER), { flip: true }),
      at(530, 690, 170, wanderer(1), { rim: [CYAN, 1.5, 0] }),
      rain(200, CYAN),
    ],
    FROSTED,
  ),
  scene('Close Encounter', 'visitors', POLAR, [
    sky(700),
    stars(260, 600),
    ridge(600, 0.4, { cover: pine(0.4), size: 70 }),
    ridge(690, 0.8),
    at(210, 690, 100, cottage(0.6, 1)),
    at(600, 250, 460, beam('#b0ff8a')),
    at(600, 540, 120, silhouette('cow', 0.85), { turn: -22 }),
    at(600, 240, 420, saucer('#6f8aa3', '#b0ff8a'), { turn: -5 }),
    at(190, 190, 100, saucer(0.4, CYAN), { turn: 12 }),
    grass([740, 830], [0.9, 1]),
  ]),
  scene('The Gate', 'relics', VIOLET, [
    mirrored(620, [
      sky(600),
      stars(200, 500),
      at(900, 170, 130, planet('#f0a9d9')),
      ridge([420, 560, 580, 460], 0.3, { rough: 5, swell: 40 }),
      at(540, 380, 470, gate(0.8, CYAN)),
      ridge(615, 0.9, { swell: 6 }),
    ]),
    at(540, 625, 130, astronaut('#e3dcf7', CYAN)),
    placed(boulder(1), [110, 820, 300], [990, 820, 240]),
  ]),
  scene(
    'Iron Striders',
    'visitors',
    light('#2b1c26 #8a4a3c #f0b070', '#d9966a #94553f #4f2a2c #1c1016', '#ffe3b0'),
    [
      sky(620),
      sun(300, 330, 60),
      at(170, 640, 280, walker(0.18, 'glow')),
      skyline(660, 190, 0.25, { windows: 0 }),
      at(940, 680, 360, walker(0.42, 'glow')),
      wisps([440, 720], 'haze', 0.9),
      at(620, 780, 600, walker(0.92, '#ff6a4a')),
      ridge(760, 1, { rough: 5 }),
      motes(40, '#ffab5c', { size: [5, 14] }),
    ],
  ),
  scene('Mars Base', 'colony', MARS, [
    sky(480),
    sun(800, 260, 18, '#dfeeff'),
    at(200, 490, 170, butte(0.15, 90)),
    at(930, 490, 120, butte(0.1, 60)),
    ridge(485, [0.15, 0.6], { swell: 8 }),
    at(850, 530, 240, group({ clip: rect(-30, -110, 60, 112, '#000') }, rocket('#efe6e0', 0.8))),
    line('M250 560H680', 0.75, 16),
    placed(dome('#9ff0b8'), [460, 570, 290], [220, 570, 150], [680, 572, 120]),
    at(90, 570, 110, dish('#d9c4bd')),
    crowd(() => boulder(0.6), { count: 36, y: [600, 820], size: [10, 80] }),
    at(760, 720, 130, astronaut('#f3e9e3')),
  ]),
  scene(
    'Sky Harbor',
    'megacity',
    light('#4f8fd0 #b5d6ec #ffe6cf', '#dfe3f2 #9fb0d6 #5a6ca3 #242f5c', '#fffaf0'),
    [
      sky(600),
      at(230, 190, 300, planet('#e9f0fb', { rings: '#fff', night: '#7fb0dc' }), { turn: 20, opacity: 0.6 }),
      placed(spire(0.2, '#fff'), [120, 700, 380], [420, 700, 330], [980, 700, 420]),
      cloudBank(640, { rows: 1 }),
      placed(spire(0.55, CYAN), [700, 800, 720], [280, 800, 470]),
      at(700, 520, 230, dome(CYAN, 0.6)),
      cloudBank(740, { rows: 2, size: 60 }),
      at(450, 300, 130, fighter('#f3f6fb', MAGENTA), { turn: -8 }),
      at(930, 200, 200, cruiser(0.35), { flip: true }),
    ],
  ),
  scene('First Signal', 'visitors', DUSK, [
    sky(620),
    milkyWay(700, 160, 30),
    stars(260, 560),
    times(6, (n) =>
      at(
        560 + n * 44,
        330 - n * 56,
        100,
        line(`M${-30 - n * 16} 0Q0 ${-20 - n * 9} ${30 + n * 16} 0`, fade(CYAN, 0.9 - n * 0.13), 4),
        { turn: 36 },
      ),
    ),
    ridge(620, [0.4, 0.9], { swell: 8 }),
    placed(dish('#8f86c4'), [1000, 630, 100], [880, 645, 150], [710, 670, 220], [370, 760, 450]),
  ]),
  scene('Strange Garden', 'colony', TOXIC, [
    sky(600),
    at(760, 200, 240, planet('#d9f0a0', { rings: '#eaffc4', night: '#14594a' }), { turn: -24 }),
    at(480, 120, 50, planet('#ffd9a0')),
    ridge(560, 0.15, { cover: tentacle(0.15), size: 200, gap: 110 }),
    at(800, 560, 240, saucer(0.5, AMBER), { turn: 14 }),
    ridge(610, [0.45, 0.9]),
    placed(jellyfish('#ff9de0'), [300, 300, 170], [140, 190, 100], [960, 400, 110]),
    at(520, 680, 190, astronaut('#dfeee0')),
    placed(tentacle(0.9), [110, 840, 480], [1030, 850, 400]),
    crowd(() => assorted(crystals, [MAGENTA, '#b0ff6a']), { count: 9, y: [680, 820], size: [40, 100] }),
    motes(40),
  ]),
  scene(
    'Silent Pyramids',
    'relics',
    light('#141033 #5a2f6b #f08a6a', '#d9806f #94486b #4a2450 #170d26', '#ffdcc0'),
    [
      sky(560),
      stars(160, 360),
      sun(150, 450, 40),
      sun(260, 380, 16, '#ffb0a0'),
      band([0.1, 0.6], 550),
      at(900, 560, 170, pyramid(0.45, CYAN)),
      at(570, 580, 340, pyramid(0.75, CYAN)),
      dune(160, 560, 520, 0.25, 0.6),
      dune(860, 640, 620, 0.4, 0.85),
      at(850, 648, 80, astronaut('#e9d9e6', CYAN)),
      at(300, 200, 150, saucer(0.6, CYAN), { turn: 8 }),
    ],
  ),
];
