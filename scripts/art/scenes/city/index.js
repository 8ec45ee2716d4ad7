import { landmarks } from './landmarks';
import { skylines } from './skylines';
import { streets } from './streets';

export const city = [...landmarks, ...skylines, ...streets];
