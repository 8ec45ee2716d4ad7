import { scene } from '../../core/scene';
import { at, band, ellipse, line } from '../../core/shapes';
import { assorted, placed, scatter, tiled } from '../../kit/arrange';
import { daisy, lotus } from '../../kit/blooms';
import { puff } from '../../kit/clouds';
import { onGround, peeking, sleeping } from '../../kit/critters';
import { fence } from '../../kit/festive';
import { ridge } from '../../kit/land';
import { AUTUMN, FROST, light, NOON, SPRING } from '../../kit/lights';
import { butterfly } from '../../kit/markedAnimals';
import { grass, lilyPad, mapleLeaf, mushroom, reed, sprig } from '../../kit/plants';
import { eggshell, pointedHat, scarf, swimRing } from '../../kit/props';
import { fish } from '../../kit/seaLife';
import { aurora, sky, stars, sun } from '../../kit/sky';
import { bear, bunny, chick, fox, frog, panda, penguin, seal, shiba } from '../../kit/species';
import { sailboat } from '../../kit/vehicles';
import { iceberg, ripples, swell } from '../../kit/water';
import { rain, snow } from '../../kit/weather';
import { bamboo, canopy, trunks } from '../../kit/woods';
import { meadowFlowers, pastel, pet } from './common';

export const outdoors = [
  scene('Bamboo Snack', 'outdoors', SPRING, [
    band(['#d6f0c9', '#f6fbdc']),
    bamboo(13, 20, '#bfe3a8'),
    ridge(600, [0.3, 0.55]),
    bamboo(6, 38, '#74bd6a', [250, 850]),
    pet(450, 640, 390, panda, { holds: at(0, 60, 220, sprig('#4f9f4f'), { turn: 30 }), tilt: -6 }),
    at(760, 650, 200, onGround(sleeping(panda))),
    grass([700, 830], [0.45, 0.75], { count: 260 }),
  ]),
  scene(
    'Rainy Day Frogs',
    'by the water',
    light('#a9d6dc #dff3ea', '#bfe6d9 #7fc9b8 #3f9a8c #1f5f5c', '#fff'),
    [
      sky(500),
      ridge(470, 0.1, { cover: reed(0.3), size: 190, gap: 22 }),
      band([0.15, 0.5], 480),
      scatter(ripples(), { count: 14, y: [520, 800], size: [80, 190] }),
      [
        [450, 610, 460],
        [820, 600, 280],
        [130, 720, 240],
      ].map(([x, y, size]) => at(x, y, size, lilyPad('#5fb86a'), { squash: 0.3 })),
      line('M500 540L560 220', '#4f9f55', 9),
      at(520, 220, 400, lilyPad('#6fc46f'), { squash: 0.32, turn: 8 }),
      pet(440, 620, 300, frog),
      pet(820, 605, 170, frog, { mood: 'happy', tilt: 10 }),
      at(130, 720, 110, lotus('#ff9dc0')),
      rain(150),
    ],
  ),
  scene('Penguin Parade', 'in the snow', FROST, [
    sky(520),
    placed(iceberg, [180, 520, 200], [900, 520, 150]),
    band(['#9fd6f0', '#5aa8dc'], 515),
    ridge([620, 560, 570, 630], ['#fff', '#d6e6fa'], { rough: 1 }),
    pet(300, 640, 320, penguin(), { wears: scarf('#ff7a7a'), tilt: -6 }),
    pet(570, 640, 240, penguin(), { hat: pointedHat('#ffc94a'), mood: 'happy' }),
    pet(790, 650, 180, penguin('#a9b3c9'), { holds: fish('#6fc4f0'), tilt: 8 }),
    snow(150),
  ]),
  scene('Little Fox', 'outdoors', AUTUMN, [
    band(['#ffe3b8', '#fff3dc']),
    trunks(9, 600, 30, '#f0cfa0'),
    canopy(['#e8823c', '#f7ae4a', '#ffdc8a'], 240),
    ridge(590, ['#f0b866', '#d9853f']),
    pet(520, 650, 380, fox, { wears: scarf('#5fa88f'), tilt: 7 }),
    placed(mushroom('#e8504a'), [220, 680, 140, -8], [300, 700, 84, 10], [880, 690, 110]),
    scatter(assorted(mapleLeaf, ['#e0602f', '#ffc94a']), {
      count: 22,
      y: [640, 810],
      size: [36, 64],
      turn: 180,
    }),
  ]),
  scene('Bunny Meadow', 'outdoors', SPRING, [
    sky(520),
    placed(puff(), [190, 210, 240], [880, 160, 200]),
    ridge([500, 440, 500], 0.15, { rough: 1 }),
    ridge([540, 580, 520], [0.3, 0.55], { rough: 1 }),
    meadowFlowers([570, 810], 80),
    pet(400, 650, 320, bunny(), { holds: daisy('#ffd0e0'), tilt: -7 }),
    pet(680, 650, 280, bunny('#dcb894'), { mood: 'happy', tilt: 9 }),
    placed(butterfly('#ffc94a'), [880, 380, 70, 20], [160, 400, 54, -24]),
  ]),
  scene('Shiba Summer', 'by the water', NOON, [
    sky(380),
    sun(900, 130, 50),
    placed(puff(), [200, 190, 250], [620, 120, 150]),
    band(['#7fe0e6', '#35b8d9'], 370),
    at(130, 380, 70, sailboat('#fff', '#ff7a6b')),
    at(470, 490, 330, peeking(shiba, swimRing('#ff7a7a'), 'happy')),
    at(850, 520, 170, peeking(seal, swimRing('#ffd04a'))),
    swell([620, 790], ['#5fd0e3', '#2fa5d6'], { count: 3, height: [16, 26], foam: 1 }),
  ]),
  scene('Just Hatched', 'outdoors', pastel('#fff3b8', '#fffbe6'), [
    sky(),
    sun(540, 330, 150, '#fff'),
    tiled(fence('#fff'), { size: 200, y: [560, 560] }),
    ridge(560, ['#c4e69a', '#8fce74'], { swell: 8 }),
    meadowFlowers([600, 810]),
    at(540, 510, 300, peeking(chick, eggshell)),
    pet(230, 650, 230, chick, { mood: 'happy', tilt: -10 }),
    pet(850, 650, 220, chick, { hat: at(0, 4, 56, eggshell, { turn: 170 }), tilt: 8 }),
  ]),
  scene(
    'Aurora Seals',
    'in the snow',
    light('#27407f #3f86b0 #a9e6e0', '#bfe6f0 #7fb8dc #4a7fb8 #27407f', '#fff'),
    [
      sky(540),
      stars(160, 460),
      aurora([300, 220], { hem: '#a0ffd9', crown: '#ffa9e9' }),
      band([0.3, 0.7], 530),
      at(540, 610, 900, [ellipse(0, 3, 46, 10, '#9fd0ee'), ellipse(0, 0, 46, 9.5, '#f6fbff')]),
      pet(400, 630, 330, bear('#fffdf8'), { wears: scarf('#7fc4f0'), mood: 'happy', tilt: 7 }),
      at(700, 635, 220, onGround(sleeping(seal))),
      placed(ripples('#fff'), [130, 760, 220], [950, 750, 180]),
      snow(70),
    ],
  ),
];
