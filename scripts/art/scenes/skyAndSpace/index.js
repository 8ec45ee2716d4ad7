import { day } from './day';
import { night } from './night';
import { space } from './space';

export const skyAndSpace = [...day, ...night, ...space];
