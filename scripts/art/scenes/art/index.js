import { designs } from './designs';
import { paintings } from './paintings';

export const art = [...designs, ...paintings];
