import { at } from '../../core/shapes';
import { assorted, crowd } from '../../kit/arrange';
import { floret } from '../../kit/blooms';
import { onGround, sitting } from '../../kit/critters';
import { light } from '../../kit/lights';
import { cat } from '../../kit/species';

export const pastel = (top, bottom) =>
  light(`${top} ${bottom}`, '#f3dcd6 #d9b5b8 #a87f94 #6b4a66', '#fffaf0');
export const GINGER = cat('#ffc27f', '#ee9a4d');
export const pet = (x, y, size, species, pose) => at(x, y, size, onGround(sitting(species, pose)));
export const meadowFlowers = (y, count = 50) =>
  crowd(() => assorted(floret, ['#fff', '#ffb3c9', '#fff0a0']), { count, y, size: [12, 36] });
