import { autumn } from './autumn';
import { spring } from './spring';
import { summer } from './summer';
import { winter } from './winter';

export const seasons = [...autumn, ...spring, ...summer, ...winter];
