import { fade } from '../../core/colour';
import { star } from '../../core/geometry';
import { FREE, scene } from '../../core/scene';
import { at, band, glow, line, outline, path, rect } from '../../core/shapes';
import { placed, scatter } from '../../kit/arrange';
import { cloudBank, clouds, puff } from '../../kit/clouds';
import { onGround, sitting, sleeping } from '../../kit/critters';
import { fence } from '../../kit/festive';
import { campfire } from '../../kit/lamps';
import { ridge } from '../../kit/land';
import { DUSK, light, NIGHT, VIOLET } from '../../kit/lights';
import { leaf, sprig } from '../../kit/plants';
import { pointedHat, scarf, snore, toyBalloon } from '../../kit/props';
import { crescent, moon, rainbow, sky, sparkle, stars } from '../../kit/sky';
import { bear, bunny, chick, CREAM, fox, koala, pig, sheep } from '../../kit/species';
import { pine } from '../../kit/trees';
import { bokeh, motes } from '../../kit/weather';
import { GINGER, meadowFlowers, pastel, pet } from './common';

const charm = (motif) => [line('M0-900V0', fade('#fff', 0.6), 3), motif];
const GOLD_STAR = [glow(0, 0, 110, '#ffe9a0', 0.6), path(star(5, 46, 24), '#ffe699', outline('#ffe699', 12))];

export const bedtime = [
  scene(
    'Cloud Nap',
    'bedtime',
    light('#5a74cf #9a9fe9 #f5c0e0 #ffe0d0', '#e9c4ea #b99ad9 #7f6ab8 #463a80', '#fff3cf'),
    [
      sky(760),
      stars(200, 600),
      crescent(880, 190, 74, '#ffeeb0'),
      placed(charm(GOLD_STAR), [130, 200, 56], [270, 110, 40], [690, 110, 44], [1020, 380, 40]),
      clouds(
        [
          [110, 480, 360, 20],
          [980, 560, 380, 22],
        ],
        ['#ffe9f3', '#c4a3e3'],
      ),
      cloudBank(540, { colours: ['#fff', '#ecd3f3'], rows: 1, size: 56 }),
      at(200, 560, 230, sleeping(bunny())),
      at(890, 565, 210, sleeping(bear('#d9a877')), { flip: true }),
      at(520, 560, 370, sleeping(GINGER, pointedHat('#8fa8f0'))),
      at(620, 300, 70, snore('#fff')),
      cloudBank(640, { colours: ['#fff', '#dcb9ea'], rows: 2, size: 60, gap: 110 }),
      scatter(sparkle('#fff3cf'), { count: 12, y: [60, 260], size: [12, 26] }),
    ],
    FREE,
  ),
  scene('Campfire Friends', 'bedtime', DUSK, [
    sky(600),
    stars(200, 500),
    crescent(540, 150, 46),
    ridge(540, 0.4, { cover: pine(0.45), size: 170, gap: 60 }),
    ridge(590, [0.55, 0.8], { swell: 6 }),
    glow(540, 620, 480, '#ff9a3c', 0.5, 0.5),
    pet(290, 660, 330, bear(), { mood: 'happy', wears: scarf('#e8605a'), tilt: 6 }),
    pet(790, 660, 270, fox, { tilt: -8 }),
    line('M350 580L490 490', '#6b4630', 5),
    rect(476, 472, 36, 28, CREAM, { rx: 9 }),
    at(540, 690, 160, campfire),
    motes(24, '#ffd97a'),
  ]),
  scene(
    'Up and Away',
    'in the air',
    light('#8fcdf5 #d9effb #ffeef0', '#e9f0fb #c4d3f0 #8f9fd0 #55608f', '#fff'),
    [
      sky(),
      rainbow(540, 800, 620, { blur: 0, width: 22, opacity: 0.3 }),
      placed(puff(), [150, 330, 260], [930, 220, 220]),
      [
        ['#ff9db3', -26],
        ['#ffd76a', 24],
        ['#8fd9c4', -9],
        ['#b9a3f5', 9],
      ].map(([colour, turn]) => at(500, 470, 400, toyBalloon(colour), { turn })),
      at(470, 640, 290, sitting(pig, { mood: 'happy' }), { turn: 8 }),
      at(830, 470, 200, toyBalloon('#ff8a7a')),
      at(820, 570, 140, sitting(chick), { turn: -8 }),
      cloudBank(740, { rows: 2, soft: false }),
    ],
  ),
  scene('Moon Bunny', 'bedtime', NIGHT, [
    band(['#232a6b', '#4f4a9f']),
    stars(240),
    crescent(520, 400, 280, '#ffe699'),
    at(560, 610, 270, sitting(bunny(), { mood: 'asleep', holds: GOLD_STAR, tilt: -10 }), { turn: -6 }),
    placed(charm(GOLD_STAR), [130, 300, 56], [860, 200, 70], [990, 400, 46]),
    placed(puff(['#b9b5f0', '#7a74c9']), [200, 740, 420], [880, 770, 480]),
  ]),
  scene('Koala Lullaby', 'bedtime', pastel('#bfe3dc', '#f3f3d9'), [
    sky(),
    bokeh(20, ['#fff']),
    line('M1000 860Q930 400 990-40', '#b9957a', 110),
    line('M960 620Q560 560 60 620', '#b9957a', 54),
    placed(
      sprig('#7fb8a0', leaf('#7fb8a0', 34)),
      [120, 610, 260, -50],
      [240, 600, 220, 200],
      [950, 200, 300, -80],
      [60, -10, 320, 150],
      [420, -20, 220, 190],
      [800, 610, 200, 160],
    ),
    at(540, 590, 350, sitting(koala, { mood: 'asleep', tilt: 9 })),
    at(760, 595, 170, sitting(koala, { tilt: -12 })),
    at(700, 280, 70, snore('#7fa89a')),
  ]),
  scene('Counting Sheep', 'in the air', VIOLET, [
    band(['#4a3f94', '#8f74c9', '#e9b5dc']),
    stars(200, 560),
    moon(170, 170, 64, '#fff0c0'),
    ridge([660, 600, 660], ['#8fb8c9', '#5f7fb0'], { rough: 1 }),
    placed(fence('#fff3ea'), [470, 660, 140], [610, 660, 140]),
    line('M210 520Q520 60 880 520', fade('#fff', 0.6), 5, { 'stroke-dasharray': '2 18' }),
    at(530, 450, 250, sitting(sheep, { mood: 'happy' }), { turn: 14 }),
    pet(190, 700, 210, sheep),
    at(870, 700, 200, onGround(sleeping(sheep))),
    meadowFlowers([720, 810], 26),
  ]),
];
