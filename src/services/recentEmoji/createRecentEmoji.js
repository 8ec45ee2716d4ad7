import { createTextList } from '../database/createTextList';
import { describeFailure } from '../database/failures';

export const MAX_RECENT_EMOJI = 40;

const TABLE = { table: 'recent_emoji', column: 'emoji', timeColumn: 'used_at', limit: MAX_RECENT_EMOJI };

export function createRecentEmoji(storage) {
  const { store, ready, put } = createTextList(storage, TABLE);
  let failing = false;

  /** Notes an emoji where the privacy gate lets typing be learned. Full storage is reported once, not at every tap. */
  async function record(emoji, privacy) {
    if (!privacy.learn) return;
    try {
      await put(emoji);
      failing = false;
    } catch (error) {
      if (!failing && !error.status) storage.notices.post(describeFailure('save your recent emoji', error));
      failing = true;
    }
  }

  return { store, ready, record };
}
