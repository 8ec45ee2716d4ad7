import { bedtime } from './bedtime';
import { indoors } from './indoors';
import { outdoors } from './outdoors';

export const cuteAnimals = [...bedtime, ...indoors, ...outdoors];
