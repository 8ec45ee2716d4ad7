import { coldLands } from './coldLands';
import { forests } from './forests';
import { plains } from './plains';
import { waterside } from './waterside';

export const wildlife = [...coldLands, ...forests, ...plains, ...waterside];
