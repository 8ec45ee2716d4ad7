import { services } from '..';
import { createKaomojiFavorites } from './createKaomojiFavorites';

export const kaomojiFavorites = createKaomojiFavorites(services.storage);
