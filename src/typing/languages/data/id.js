import { QWERTY } from '../rows';

export const layouts = {
  qwerty: {
    rows: QWERTY,
    more: { e: 'é' },
  },
};
