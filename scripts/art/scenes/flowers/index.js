import { arrangements } from './arrangements';
import { closeUps } from './closeUps';
import { fields } from './fields';

export const flowers = [...arrangements, ...closeUps, ...fields];
