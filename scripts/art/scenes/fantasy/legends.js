import { between, fade } from '../../core/colour';
import { FREE, scene } from '../../core/scene';
import { at, band, glow } from '../../core/shapes';
import { crowd, placed, scatter } from '../../kit/arrange';
import { cloudBank, mist, smoke, streaks, wisps } from '../../kit/clouds';
import { dragon, phoenix, serpent, unicorn, witch } from '../../kit/creatures';
import { castle } from '../../kit/fairytale';
import { LAMPLIGHT } from '../../kit/lamps';
import { ridge } from '../../kit/land';
import { EMBER, light, MIST } from '../../kit/lights';
import { AMBER } from '../../kit/machines';
import { cliff, peak } from '../../kit/mountains';
import { silhouette } from '../../kit/parts';
import { tentacle } from '../../kit/seaLife';
import { crescent, moon, rays, sky, sparkle, stars, sun } from '../../kit/sky';
import { nebula } from '../../kit/space';
import { spike } from '../../kit/stems';
import { branching, foliage, pine, tones } from '../../kit/trees';
import { tallShip } from '../../kit/vehicles';
import { mirrored, ripples, swell } from '../../kit/water';
import { motes } from '../../kit/weather';
import { canopy, trunks } from '../../kit/woods';

const ENCHANTED = light('#081c38 #124a63 #3f9a94 #e3e6b0', '#6fb0a8 #2a6b7f #143a57 #071529', '#fff0c4');

export const legends = [
  scene(
    'Dragon Keep',
    'dragons',
    ENCHANTED,
    [
      sky(620),
      stars(200, 380),
      moon(400, 320, 170, '#ffe9cf'),
      streaks([300, 520], { colour: '#a9dcc9', opacity: 0.7 }),
      peak(120, 430, 680, { depth: 0.15, snow: 0.3 }),
      peak(560, 500, 690, { depth: 0.1, snow: 0 }),
      cloudBank(650, { colours: ['#e9f0cf', '#3f858f'], rows: 1, size: 40 }),
      glow(820, 440, 320, LAMPLIGHT, 0.45),
      at(820, 545, 390, castle(0.55, '#3a2447')),
      cliff('right', 630, 545, 0.75, { lean: -40, cover: pine(0.8), size: 56 }),
      at(370, 350, 340, dragon(0.9, ['#5a2440', '#b5483f']), { turn: -8 }),
      placed(dragon(0.8), [110, 170, 60, -10], [650, 250, 44, 6]),
      cloudBank(760, { colours: ['#8fcfc0', '#17455f'], rows: 2, size: 56 }),
      motes(26, LAMPLIGHT, { x: [560, 1080], y: [300, 720], size: [6, 18] }),
    ],
    FREE,
  ),
  scene(
    'Unicorn Spring',
    'creatures',
    light('#3a2f7f #9a6fc9 #ffc9e3', '#d9a0dc #9468bd #573f8f #241a52', '#fff3fb'),
    [
      mirrored(590, [
        sky(560),
        crescent(540, 200, 50),
        trunks(12, 580, 18, 0.2, { clearing: [380, 700] }),
        ridge(575, 0.5, { swell: 6, cover: foliage(tones(0.5)), size: 150, gap: 50 }),
        at(530, 578, 250, unicorn(between(-100, 0, ['#fff', '#fff', '#e3d0fb'])), { shadow: [0.7, 0, 3] }),
        trunks(5, 600, 54, 0.75, { clearing: [240, 840] }),
      ]),
      canopy(['#6a3f9f', '#d97fc9', '#ffd9f0'], 280),
      scatter(sparkle(), { count: 26, size: [10, 34] }),
      crowd(() => spike('#e9a9f5'), { count: 110, y: [800, 860], size: [90, 170] }),
    ],
  ),
  scene('Phoenix Rising', 'creatures', EMBER, [
    band([0.9, 0.55, 0.2]),
    nebula([540, 420, 620, '#ff5a1f']),
    rays(540, 380, { angles: [0, 350], count: 28, length: 640, strength: 0.2 }),
    at(540, 390, 660, phoenix(['#fff3b0', '#ffb02e', '#ff5a2e'])),
    ridge([660, 790, 800, 680], 1, { rough: 5, swell: 36, haze: 0 }),
    motes(90, '#ffab3c', { size: [5, 22] }),
  ]),
  scene(
    'Witching Hour',
    'creatures',
    light('#120c2e #33205c #7a4a8c', '#5f4585 #3a2a63 #1f1640 #0b0720', '#ffe9a8'),
    [
      sky(700),
      stars(160, 600),
      moon(600, 330, 210),
      at(600, 350, 280, witch(1), { turn: -12 }),
      streaks([460, 600], { colour: 0.2, opacity: 0.9 }),
      ridge([600, 680, 720, 660], 0.6),
      glow(190, 540, 130, AMBER, 0.4),
      at(190, 630, 240, castle(0.85, 1)),
      ridge(770, 1),
      at(990, 790, 480, branching(1, { spread: 55 })),
      scatter(silhouette('bat', 1), {
        count: 7,
        x: [150, 950],
        y: [120, 300],
        size: [36, 70],
        turn: 24,
        apart: 90,
      }),
    ],
  ),
  scene('Lake Serpent', 'dragons', MIST, [
    mirrored(
      560,
      [
        sky(520),
        sun(300, 240, 46),
        peak(860, 250, 560, { depth: 0.2, snow: 0.2 }),
        ridge([430, 520, 560, 560], 0.35, { rough: 4 }),
        at(130, 460, 170, castle(0.4, 0.55)),
        mist(540, 70, 0.8),
        at(720, 560, 350, serpent('#1f7a70', '#d9604a')),
      ],
      { water: [fade('#3f8f8c', 0.3), fade(1, 0.85)] },
    ),
    placed(ripples('#fff', 0.1), [705, 565, 300], [500, 565, 260], [330, 565, 200]),
    at(950, 620, 90, silhouette('drakkar', 0.95)),
    wisps([540, 720], '#fff', 0.4),
  ]),
  scene(
    'Kraken',
    'creatures',
    light('#0c1a26 #1f5257 #a9cfa0', '#4f8f86 #27595f #12313f #06141f', '#f0ffd9'),
    [
      sky(560),
      moon(540, 230, 90),
      wisps([120, 400], 0.6, 0.9),
      swell([540, 560], [0.2, 0.3], { count: 2 }),
      at(540, 600, 290, tallShip(0.95, '#cfdcb8'), { turn: 10 }),
      at(250, 680, 520, tentacle('#7a2f5c')),
      at(850, 680, 580, tentacle('#6a2a58'), { flip: true }),
      swell([620, 700], [0.4, 0.6], { count: 2, height: [30, 44] }),
      at(60, 820, 330, tentacle('#4a1f45')),
      swell([780, 820], [0.75, 0.9], { count: 2, height: [44, 54] }),
    ],
  ),
  scene('Dragonfire', 'dragons', EMBER, [
    sky(680),
    wisps([0, 360], 0.9, 0.9),
    peak(170, 380, 720, { depth: 0.5, snow: 0 }),
    at(860, 720, 330, castle(0.8, 1, '#ff8a3c')),
    at(560, 400, 340, [smoke('#ff7a2e', 1), at(0, 0, 80, smoke('#ffe97a', 1))], { turn: 108 }),
    at(340, 350, 470, dragon(1, [0.85, '#a02a34']), { turn: 22 }),
    ridge([760, 740, 700], 1, { rough: 5, haze: 0 }),
    motes(70, '#ffab3c', { size: [5, 18] }),
  ]),
];
