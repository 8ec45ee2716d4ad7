import { fade, sideways } from '../../core/colour';
import { scene } from '../../core/scene';
import { at, band, glow, rect } from '../../core/shapes';
import { assorted, crowd, placed, tiled } from '../../kit/arrange';
import { wanderer } from '../../kit/beasts';
import { mist } from '../../kit/clouds';
import { fairy } from '../../kit/creatures';
import {
  books,
  candle,
  crystals,
  magicCircle,
  potion,
  runeStone,
  sword,
  toadstoolHouse,
} from '../../kit/fairytale';
import { bulb, garland } from '../../kit/lamps';
import { ridge, winding } from '../../kit/land';
import { DUSK, FOREST, GLADE, light, NIGHT, VIOLET } from '../../kit/lights';
import { CYAN } from '../../kit/machines';
import { boulder, cavern } from '../../kit/mountains';
import { fern, grass, leaf, mushroom } from '../../kit/plants';
import { crescent, rays, sky, stars } from '../../kit/sky';
import { branching, tones } from '../../kit/trees';
import { mirrored } from '../../kit/water';
import { motes } from '../../kit/weather';
import { canopy, trunks } from '../../kit/woods';

const shelf = (y) => [
  band(['#8a5a3c', '#4a2c22'], y, y + 22),
  band([fade('#000', 0.5), fade('#000', 0)], y + 22, y + 80),
];

export const enchantments = [
  scene('Glowcap Glade', 'enchanted woods', GLADE, [
    sky(640),
    trunks(12, 640, 30, 0.25),
    mist(600, 140, 0.6),
    trunks(4, 720, 80, 0.75, { clearing: [300, 800] }),
    ridge(660, [0.6, 1]),
    at(420, 700, 400, mushroom('#3fc4ff', 0.6), { turn: -6 }),
    at(720, 700, 270, mushroom('#c47aff', 0.6), { turn: 9 }),
    crowd(() => assorted((cap) => mushroom(cap, 0.6), ['#4af0d0', '#ff8ad8']), {
      count: 14,
      y: [680, 800],
      size: [40, 110],
      turn: 14,
    }),
    grass([740, 830], [0.8, 1]),
    motes(60),
  ]),
  scene('Crystal Cavern', 'magic', VIOLET, [
    mirrored(590, [
      band([0.5, 0.1, 0.3]),
      glow(540, 420, 480, '#7adfff', 0.8),
      cavern(330, 0.3),
      cavern(450, 0.55),
      at(540, 590, 330, crystals('#6fd9ff')),
      placed(crystals('#ff7ad9'), [290, 590, 170], [800, 590, 200]),
    ]),
    cavern(590, 0.95, { teeth: 0.14 }),
    placed(crystals('#a97bff'), [90, 790, 230, 20], [1000, 800, 190, -20]),
    motes(40),
  ]),
  scene('World Tree', 'enchanted woods', NIGHT, [
    mirrored(640, [
      sky(640),
      stars(220, 600),
      glow(540, 330, 560, '#ffc45e', 0.6),
      ridge([540, 620, 620, 560], 0.3, { rough: 4 }),
      at(
        540,
        620,
        520,
        branching('#3a2438', {
          width: 15,
          spread: 52,
          bloom: assorted(
            (colour) => [glow(0, -50, 170, colour, 0.2), leaf(colour)],
            ['#ffb83c', '#ffd96a', '#fff0b0'],
          ),
          size: 4,
          each: 14,
          stray: 7,
        }),
      ),
      ridge([680, 660, 604, 660, 680], 0.9, { swell: 4 }),
      at(640, 625, 46, wanderer(1)),
    ]),
    motes(80, '#ffd97a'),
  ]),
  scene('Sword in the Stone', 'magic', FOREST, [
    sky(620),
    trunks(14, 600, 24, 0.2),
    mist(560, 120, 0.6),
    ridge(600, [0.4, 0.9]),
    trunks(5, 720, 80, 0.85, { clearing: [280, 800] }),
    rays(560, -160, { angles: [78, 104], strength: 0.55, count: 8 }),
    at(540, 560, 310, sword),
    at(540, 690, 300, boulder('#5f7f74')),
    canopy(tones(0.8), 240),
    placed(fern(0.9), [250, 830, 230], [860, 830, 260], [560, 850, 170]),
    motes(46),
  ]),
  scene('Rune Circle', 'magic', DUSK, [
    sky(540),
    stars(240, 460),
    crescent(860, 150, 40),
    ridge(520, [0.45, 0.9], { swell: 10 }),
    placed(runeStone(0.45, CYAN), [400, 550, 170], [690, 550, 180]),
    at(540, 620, 620, magicCircle('#7ae9ff'), { squash: 0.22 }),
    rect(470, -30, 140, 650, sideways(fade(CYAN, 0), fade('#d9fbff', 0.6), fade(CYAN, 0))),
    at(540, 620, 130, wanderer(1)),
    placed(runeStone(0.65, CYAN), [240, 620, 260], [850, 620, 250], [70, 760, 380], [1020, 770, 400]),
    grass([760, 830], [0.9, 1]),
    motes(40, CYAN, { x: [380, 700], y: [100, 620] }),
  ]),
  scene(
    'Toadstool Village',
    'enchanted woods',
    light('#2a2450 #7a5a7f #f5b87f', '#b99a7f #5f7a5c #2f4f45 #12241f', '#ffe9b0'),
    [
      sky(560),
      trunks(9, 560, 44, 0.12),
      ridge(540, [0.3, 0.8]),
      winding(560, 545, ['#f0cf94', '#a87f55'], { sway: 70, bends: 1.2 }),
      at(640, 560, 170, toadstoolHouse('#e8a03c')),
      at(290, 640, 340, toadstoolHouse('#e0453f')),
      at(880, 680, 290, toadstoolHouse('#b9559f')),
      garland([130, 170], 70, 14, 34, bulb('#ffd97a')),
      at(560, 330, 80, fairy('#ffe9a0')),
      grass([720, 830], [0.6, 1]),
      motes(40),
    ],
  ),
  scene('Potion Shelf', 'magic', VIOLET, [
    band([0.8, 0.6, 0.85]),
    tiled(rect(-48, -23, 96, 46, fade('glow', 0.04), { rx: 5 }), { size: 150, down: 75, stagger: true }),
    shelf(250),
    shelf(530),
    shelf(790),
    placed(books, [130, 250, 190], [900, 530, 220], [420, 790, 190]),
    placed(candle, [700, 250, 140], [110, 530, 170], [860, 790, 130]),
    [
      [340, 250, 160, '#ff6aa8'],
      [520, 250, 130, '#ffc94a'],
      [900, 250, 170, '#4ad9ff'],
      [300, 530, 200, '#5ff09a'],
      [700, 530, 170, '#ff7a4a'],
      [170, 790, 160, '#7a8cff'],
      [670, 790, 170, '#e07aff'],
    ].map(([x, y, size, colour]) => at(x, y, size, potion(colour))),
    at(510, 530, 170, crystals('#b98aff')),
    motes(36),
  ]),
];
