import { fade, ramp } from '../../core/colour';
import { star } from '../../core/geometry';
import { FROSTED, scene } from '../../core/scene';
import { at, band, circle, glow, outline, path, turned } from '../../core/shapes';
import { assorted, scatter, tiled, wheel } from '../../kit/arrange';
import { banded, halftone, opticalLines, paperCut, spotted } from '../../kit/paintings';
import { bauhausTile, cutLeaf, decoFan, facets, mandala, memphisShape, panels } from '../../kit/patterns';
import { grain, vignette } from '../../kit/sky';
import { CANVAS } from './common';

const POSTER = ['#e8503a', '#f5b82e', '#1f4f8f', '#f3e9d6', '#22303f', '#4f9f94'];

export const designs = [
  scene(
    'Bauhaus Blocks',
    'geometric',
    CANVAS,
    [tiled(bauhausTile(POSTER), { size: 184, y: [40, 800] }), grain(0.1)],
    FROSTED,
  ),
  scene(
    'Primary Grid',
    'geometric',
    CANVAS,
    [
      panels(['#f6f2e9', '#f6f2e9', '#f6f2e9', '#e9e6dc', '#dc3528', '#f7cf2e', '#1f4aa0'], '#1a1a22'),
      grain(0.06),
    ],
    FROSTED,
  ),
  scene('Deco Fans', 'ornament', CANVAS, [
    tiled(decoFan(['#0f4a47', '#14605a', '#0f2f3a'], '#e0bd6a'), {
      size: 216,
      down: 108,
      stagger: true,
      y: [-60, 920],
    }),
    vignette(0.5),
  ]),
  scene(
    'Stained Sunrise',
    'glass and mosaic',
    CANVAS,
    [
      facets(
        spotted(banded(['#3f3fa8', '#3f8fdc', '#8fd6dc', '#4fb06a', '#14705f']), [
          540,
          380,
          350,
          ['#fff3a0', '#ffc92e', '#ff7a2e', '#d93f7a'],
        ]),
        78,
        '#1c1826',
      ),
      glow(540, 380, 380, 'glow', 0.4),
    ],
    FROSTED,
  ),
  scene(
    'Paper Cutouts',
    'collage',
    CANVAS,
    [
      panels(['#f6efe0', '#ffcf4a', '#f6efe0', '#ff9db0', '#bfe0d6'], 'none'),
      scatter(assorted(cutLeaf, ['#1f4fb5', '#14805f', '#e8452f', '#1f4fb5']), {
        count: 14,
        size: [220, 320],
        turn: 50,
        apart: 240,
      }),
      scatter((random) => path(star(7, 50, random.between(16, 26)), '#22202b'), {
        count: 9,
        size: [44, 70],
        turn: 40,
        apart: 220,
      }),
      grain(0.07),
    ],
    FROSTED,
  ),
  scene(
    'Optical Swell',
    'geometric',
    CANVAS,
    [opticalLines(540, 400, 250, ['#1c1642', '#ff6a8a', '#ffb05c', '#5fd9d0']), vignette(0.4)],
    FROSTED,
  ),
  scene('Layered Paper', 'collage', CANVAS, [
    band('#0a1c3d'),
    paperCut(680, 440, ['#0f2a52', '#14608f', '#2fa8b0', '#a9e0cf', '#fff3dc']),
  ]),
  scene(
    'Pop Burst',
    'pop',
    CANVAS,
    [
      band('#2fc4e9'),
      at(540, 400, 100, wheel(14, path('M0 0L-100-900H100Z', '#8fe6f7'))),
      halftone(fade('#ff3f8f', 0.85), 540, 400, 900),
      at(
        540,
        400,
        100,
        [
          [380, 250, '#ff3f5f', 0],
          [290, 190, '#ffe03c', 13],
          [160, 105, '#fff', 4],
        ].map(([outer, inner, colour, turn]) =>
          turned(turn, path(star(13, outer, inner), colour, outline('#1c1826', 9))),
        ),
        { squash: 0.76 },
      ),
    ],
    FROSTED,
  ),
  scene('Prism Facets', 'glass and mosaic', CANVAS, [
    facets(
      ([x, y]) => ramp(['#2a1f7a', '#8f2fa8', '#f04f7f', '#ffa85c', '#ffe9a0'], (x + 810 - y) / 1890),
      130,
    ),
  ]),
  scene(
    'Jewel Mandala',
    'ornament',
    CANVAS,
    [
      band('#1a1040'),
      at(540, 405, 1300, mandala(['#3f2a8f', '#147f8f', '#b52f7a', '#e8873c'], '#f5d98a')),
      glow(540, 405, 130, '#ffe9a0', 0.8),
      vignette(0.5),
    ],
    FROSTED,
  ),
  scene(
    'Memphis Party',
    'pop',
    CANVAS,
    [
      band('#ffe9ec'),
      path('M-30 560L420-30H-30Z', '#bff0e6'),
      circle(960, 720, 340, '#fff0b0'),
      scatter(assorted(memphisShape, ['#ff5f8f', '#1fb5b0', '#ffc02e', '#5f5fe0', '#22223b']), {
        count: 40,
        size: [140, 210],
        turn: 180,
        apart: 150,
      }),
    ],
    FROSTED,
  ),
];
