import { gardens } from './gardens';
import { prints } from './prints';
import { temples } from './temples';

export const japanese = [...gardens, ...prints, ...temples];
