import { services } from '..';
import { mediaFolder } from '../media/mediaFolder';
import { createSkins } from './createSkins';

export const skins = createSkins(services.storage, mediaFolder);
