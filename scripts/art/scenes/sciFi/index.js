import { voyages } from './voyages';
import { worlds } from './worlds';

export const sciFi = [...voyages, ...worlds];
