import { createTelexComposer } from '../../composers/telex';
import { QWERTY } from '../rows';

export const layouts = {
  telex: {
    rows: QWERTY,
    more: { a: 'ă â', d: 'đ', e: 'ê', o: 'ô ơ', u: 'ư' },
    currency: '₫',
    composer: createTelexComposer,
  },
};
