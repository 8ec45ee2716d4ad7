import { scene } from '../../core/scene';
import { at, band, group, rect } from '../../core/shapes';
import { crowd, placed } from '../../kit/arrange';
import { flyingCrane } from '../../kit/beasts';
import { mist } from '../../kit/clouds';
import { ridge } from '../../kit/land';
import { light, MIST } from '../../kit/lights';
import { swan } from '../../kit/markedAnimals';
import { cutout, silhouette } from '../../kit/parts';
import { reed } from '../../kit/plants';
import { crescent, sky, stars, sun } from '../../kit/sky';
import { tree } from '../../kit/trees';
import { mirrored, ripples } from '../../kit/water';

export const waterside = [
  scene(
    'Flamingo Lagoon',
    'wetland',
    light('#7fcfd6 #d6efe3 #ffe3d0', '#bfe0d6 #7fbfb8 #3f8f94 #1c5563', '#fff6e6'),
    [
      mirrored(560, [
        sky(520),
        sun(820, 300, 50),
        ridge([470, 520, 540, 500], 0.1, { rough: 4 }),
        placed(cutout('flamingo', '#f7b5b8'), [90, 560, 70], [150, 560, 60], [930, 560, 76], [1000, 560, 62]),
        at(400, 556, 330, cutout('flamingo', ['#ff8f9f', '#ee5f80'])),
        at(660, 556, 290, cutout('flamingo', ['#ffa3a8', '#f2738a']), { flip: true }),
      ]),
      placed(ripples('#fff', 0.12), [400, 564, 220], [660, 564, 190]),
      placed(flyingCrane('#f79aa8', '#7a4a5c'), [200, 190, 110, -8], [320, 130, 84, -8]),
    ],
  ),
  scene('Heron Marsh', 'wetland', MIST, [
    mirrored(590, [
      sky(540),
      sun(330, 300, 70, '#ffe3bd'),
      ridge(560, 0.1, { cover: tree(0.1, 0.1), size: 130, gap: 60 }),
      mist(560, 70, 0.9),
      crowd(() => reed(0.4), { count: 60, x: [760, 1100], y: [585, 595], size: [150, 240] }),
      at(560, 586, 340, [
        group({ clip: rect(-50, -100, 100, 68, '#000') }, silhouette('heron', '#9fb5bd')),
        cutout('heron', ['#55737f', '#2a4450']),
      ]),
    ]),
    at(550, 596, 260, ripples('#fff', 0.12)),
    crowd(() => reed(0.9), { count: 34, x: [-20, 220], y: [830, 860], size: [320, 520] }),
    at(300, 480, 44, cutout('dragonfly', 0.8)),
  ]),
  scene(
    'Swan Lake',
    'wetland',
    light('#2f3f7a #8f7fb8 #f7c9b8', '#b9a0c4 #6f6aa3 #38407a #161c42', '#ffeede'),
    [
      mirrored(540, [
        sky(460),
        ridge(470, 0.25, { cover: tree(0.28, 0.3), size: 150, gap: 50 }),
        band([0.1, 0.3], 470, 541),
        mist(470, 50, 0.7),
        at(400, 540, 230, swan),
        at(680, 540, 210, swan, { flip: true }),
      ]),
      placed(ripples('#fff', 0.1), [390, 546, 440], [690, 546, 400]),
      crescent(820, 150, 36),
      stars(90, 260),
      crowd(() => reed(1), { count: 20, x: [900, 1100], y: [830, 860], size: [220, 380] }),
    ],
  ),
];
