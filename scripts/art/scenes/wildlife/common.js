import { fade } from '../../core/colour';
import { group } from '../../core/shapes';

export const backlit = (...animals) => group({ rim: [fade('glow', 0.8), -1.5, 2] }, animals);
