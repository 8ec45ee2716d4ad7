import { FREE, scene } from '../core/scene';
import { band, circle, glow, ellipse } from '../core/shapes';
import { LAGOON } from '../kit/lights';

export const sea = [
  scene(
    'Whale Song',
    'hills',
    LAGOON,
    [
      band(LAGOON.sky),
      glow(700, 380, 400),
      circle(700, 380, 60, 'glow'),
      ellipse(200, 760, 700, 280, 0.3),
      ellipse(900, 860, 800, 280, 0.7),
    ],
    FREE,
  ),
];
