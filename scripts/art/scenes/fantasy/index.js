import { enchantments } from './enchantments';
import { legends } from './legends';
import { realms } from './realms';

export const fantasy = [...enchantments, ...legends, ...realms];
