import { offshore } from './offshore';
import { shores } from './shores';
import { underwater } from './underwater';

export const sea = [...offshore, ...shores, ...underwater];
