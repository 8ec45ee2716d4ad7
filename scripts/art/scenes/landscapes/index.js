import { deserts } from './deserts';
import { highlands } from './highlands';
import { lowlands } from './lowlands';
import { waters } from './waters';

export const landscapes = [...deserts, ...highlands, ...lowlands, ...waters];
