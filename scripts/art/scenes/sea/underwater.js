import { fade, mix } from '../../core/colour';
import { bezier, polar } from '../../core/geometry';
import { FREE, FROSTED, scene } from '../../core/scene';
import { at, glow, group } from '../../core/shapes';
import { assorted, crowd, placed, scatter } from '../../kit/arrange';
import { ridge } from '../../kit/land';
import { ABYSS, LAGOON, light } from '../../kit/lights';
import { cutout } from '../../kit/parts';
import { coral, fish, jellyfish, kelp, manta, school, seaweed, whale } from '../../kit/seaLife';
import { rays, sky, sun, vignette } from '../../kit/sky';
import { dust } from '../../kit/space';
import { tallShip } from '../../kit/vehicles';
import { bubble, caustics } from '../../kit/water';
import { motes } from '../../kit/weather';

const REEF = ['#ff7a8a', '#ffab5c', '#c98bf0', '#5fe0c4', '#ffd76a'];
const sunlitWater = (x = 540) => [
  sky(),
  glow(x, -40, 620, 'glow', 0.6),
  caustics([-20, 170]),
  rays(x, -260, { angles: [58, 122], length: 1100, count: 15 }),
  dust(120, 'glow'),
];
const reef = (y, count, size, wash) =>
  crowd(
    (near) =>
      assorted(
        coral,
        REEF.map((colour) => mix(colour, 0.5, wash * (1 - near * 0.5))),
      ),
    { count, y, size, turn: 12 },
  );

export const underwater = [
  scene(
    'Whale Song',
    'deep',
    LAGOON,
    [
      sunlitWater(680),
      ridge([520, 640, 700, 660, 540], [0.42, 0.6], {
        rough: 4,
        swell: 34,
        cover: seaweed(0.42),
        size: 70,
        gap: 50,
      }),
      school(bezier([700, 560], [960, 520], [1080, 260]), '#9fe8f0', { count: 110, size: [10, 22] }),
      school(bezier([-20, 220], [140, 120], [380, 150]), 0.2, { count: 50, size: [10, 20] }),
      at(500, 360, 720, whale('#124a86', '#bfeaf0'), { turn: -9 }),
      at(760, 540, 270, whale('#1a5c9a', '#bfeaf0'), { turn: -16 }),
      scatter(bubble, { count: 20, x: [700, 800], y: [30, 240], size: [5, 20] }),
      ridge([660, 760, 800, 790, 690], 0.75, {
        rough: 4,
        haze: 0,
        cover: assorted(coral, ['#3f6fb0', '#7a5fb0', '#2f8fa8', '#b0659f']),
        size: 110,
        gap: 34,
      }),
      placed(kelp(0.95), [20, 850, 520], [90, 860, 360], [1060, 850, 430]),
      vignette(0.35),
    ],
    FREE,
  ),
  scene('Coral Garden', 'reef', LAGOON, [
    sunlitWater(300),
    ridge([480, 560, 470], 0.2, { cover: coral(0.2), size: 110, gap: 40 }),
    ridge([600, 680, 580], 0.55),
    reef([600, 860], 60, [110, 240], 0.45),
    placed(fish('#ff8a3c', '#fff'), [430, 380, 130, -8], [310, 440, 84, 6]),
    placed(fish('#ffd93c', '#24407a'), [760, 300, 90], [850, 370, 70], [700, 430, 60]),
  ]),
  scene('Moon Jellies', 'deep', ABYSS, [
    sky(),
    dust(220, 'glow'),
    group(
      { blur: 4 },
      scatter(jellyfish('#4a8cff'), {
        count: 10,
        size: [80, 150],
        turn: 25,
        apart: 180,
        opacity: [0.4, 0.7],
      }),
    ),
    at(330, 400, 440, jellyfish('#ff8ad8'), { turn: 16 }),
    at(740, 330, 320, jellyfish('#7adfff'), { turn: -12 }),
    at(940, 600, 210, jellyfish('#b99bff'), { turn: -20 }),
  ]),
  scene(
    'Kelp Forest',
    'reef',
    light('#b9f0c4 #2fae9c #0d6470 #07384a', '#3fae94 #1f7f6c #11503f #06261f', '#f6ffd0'),
    [
      sunlitWater(),
      crowd((near) => kelp(0.05 + near * 0.4), { count: 13, y: [760, 830], size: [520, 800] }),
      school(bezier([200, 500], [500, 300], [900, 380]), '#e6fbe0', { count: 60 }),
      placed(fish('#ff8a2e'), [560, 500, 90], [660, 560, 60]),
      placed(kelp(0.85), [50, 860, 900], [220, 880, 700], [1000, 860, 940]),
      ridge(790, 1),
    ],
  ),
  scene(
    'Manta Ballet',
    'deep',
    light('#5fc4f0 #1a78c4 #0c3a86', '#2f82c9 #175399 #0c2d66 #06163d', '#eaffff'),
    [
      sky(),
      sun(560, 300, 30),
      rays(560, 300, { angles: [0, 350], count: 34, length: 700 }),
      school((t) => polar(t * 360, 330, [560, 320]), 0.5, { count: 150, size: [8, 18] }),
      at(260, 560, 210, manta(0.45), { turn: 30 }),
      at(880, 250, 180, manta(0.35), { turn: -40 }),
      at(600, 440, 460, manta(0.9), { turn: -24 }),
      vignette(0.6),
    ],
  ),
  scene(
    'Silver Shoal',
    'deep',
    ABYSS,
    [
      sunlitWater(800),
      school((t) => polar(t * 900, 60 + t * 330, [480, 400]), '#bfe9ff', {
        count: 800,
        spread: 26,
        size: [16, 36],
      }),
      ridge([760, 800, 720], 1, { rough: 4 }),
    ],
    FROSTED,
  ),
  scene(
    'Sunken Galleon',
    'deep',
    light('#4fb8b0 #14707f #0a3450', '#2a8a90 #16596b #0c3448 #051824', '#e6ffe9'),
    [
      sunlitWater(320),
      ridge([480, 600, 520], 0.15, { rough: 4, swell: 40 }),
      at(560, 660, 520, tallShip(0.8, fade(0.1, 0.55)), { turn: 14, tint: [0.5, 0.4] }),
      ridge([700, 630, 680], [0.5, 0.95], { cover: seaweed(0.7), size: 110, gap: 60 }),
      glow(330, 690, 130, '#ffd76a', 0.8, 0.5),
      motes(26, '#ffd76a', { x: [270, 400], y: [660, 710] }),
      school(bezier([60, 380], [250, 250], [480, 270]), '#bff0e0', { count: 46 }),
      placed(kelp(1), [1030, 850, 600], [40, 850, 420]),
    ],
  ),
  scene(
    'Seahorse Cove',
    'reef',
    light('#c4b0f5 #6f7fdc #2f4aa0', '#6f7fd6 #4a52ad #2c2f7f #15164a', '#ffeefb'),
    [
      sunlitWater(800),
      crowd((near) => seaweed(mix('#4fd6b8', 0.2, 0.7 - near * 0.4)), {
        count: 16,
        y: [720, 830],
        size: [240, 380],
      }),
      group(
        { rim: ['#fff0c4', -5, 5] },
        at(450, 580, 360, cutout('seahorse', '#ffb84d')),
        at(680, 540, 260, cutout('seahorse', '#ff8aa8'), { flip: true }),
      ),
      reef([780, 860], 22, [120, 190], 0.35),
      scatter(bubble, { count: 26, size: [8, 40] }),
    ],
  ),
];
