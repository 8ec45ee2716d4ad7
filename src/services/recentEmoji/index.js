import { services } from '..';
import { createRecentEmoji } from './createRecentEmoji';

export const recentEmoji = createRecentEmoji(services.storage);
