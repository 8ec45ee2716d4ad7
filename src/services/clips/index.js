import { createStore } from 'zustand/vanilla';

import { countCharacters, previewOf } from '../characters';
import { describeFailure } from '../database/failures';
import { LIMIT_MESSAGES } from '../premium/limits';
import * as queries from './queries';
import { RETENTIONS } from './retention';

const MAX_CLIP_CHARACTERS = 100000;
const TOO_LONG = 'That copy is longer than 100,000 characters, so it was left out of the history.';

/**
 * The clipboard history. Changes never reject: they tell the user and resolve to false.
 * `store` holds the newest entry, with its text, and a version that grows with every change.
 */
export function createClips({ database, clock, notices, settings, premium }) {
  const store = createStore(() => ({ latest: null, version: 0 }));
  // Limits and retention are only defaults until these have loaded, and a default must not delete anything.
  const configured = Promise.all([settings.ready, premium.ready]);

  function report(action, error) {
    // That the database did not open was said once at start, and is not repeated for every copy.
    if (!error.status) notices.post(describeFailure(action, error));
    return false;
  }

  /** Runs `work` in a transaction. It returns false to refuse. */
  function change(action, work) {
    return database
      .transaction(async (tx) => {
        await configured;
        const accepted = (await work(tx)) !== false;
        return { accepted, latest: await queries.selectLatest(tx) };
      })
      .then(({ accepted, latest }) => {
        store.setState(({ version }) => ({ latest, version: version + 1 }));
        return accepted;
      })
      .catch((error) => report(action, error));
  }

  function applyCap(tx) {
    const cap = premium.limits().clips;
    return cap === Infinity ? queries.liftCap(tx) : queries.dropBeyondCap(tx, cap);
  }

  async function capture({ text, sensitive }, privacy) {
    if (sensitive || !privacy.capture || text.trim() === '') return false;
    if (text.length > MAX_CLIP_CHARACTERS && countCharacters(text) > MAX_CLIP_CHARACTERS) {
      notices.post(TOO_LONG);
      return false;
    }
    const copy = { text, preview: previewOf(text), copiedAt: clock.now() };
    return change('keep that copy', async (tx) => {
      await queries.upsertClip(tx, { ...copy, capped: premium.limits().clips < Infinity });
      await applyCap(tx);
    });
  }

  function purge() {
    const now = clock.now();
    return change('tidy the clipboard history', async (tx) => {
      const { duration } = RETENTIONS[settings.store.getState().clipRetention];
      if (duration && settings.isKnown('clipRetention')) await queries.dropOlderThan(tx, now - duration);
      await applyCap(tx);
    });
  }

  const pin = (id) =>
    change('pin that entry', async (tx) => {
      if ((await queries.countOtherPins(tx, id)) < premium.limits().pins) {
        return queries.setPinned(tx, id, true);
      }
      notices.post(LIMIT_MESSAGES.pins);
      return false;
    });

  premium.store.subscribe((now, before) => {
    if (now.premium && !before.premium) change('update the clipboard history', queries.liftCap);
  });

  return {
    store,
    capture,
    purge,
    pin,
    unpin: (id) => change('unpin that entry', (tx) => queries.setPinned(tx, id, false)),
    remove: (id) => change('delete that entry', (tx) => queries.dropClip(tx, id)),
    clearUnpinned: () => change('clear the history', queries.dropUnpinned),

    /** Whether changing to this retention would delete anything. */
    async wouldExpire(retention) {
      const { duration } = RETENTIONS[retention];
      return duration !== null && queries.hasOlderThan(database, clock.now() - duration).catch(() => true);
    },

    /** Pins first, then newest first, as `{ id, preview, pinned, copiedAt }`. Rejects on failure. */
    list: async ({ locked = false, limit = -1, offset = 0 } = {}) =>
      locked ? [] : queries.selectPage(database, limit, offset),

    /** An entry's whole text, or null if it is gone or may not be shown. */
    read: async (id, { locked = false } = {}) =>
      locked
        ? null
        : queries.selectText(database, id).catch((error) => {
            report('read that entry', error);
            return null;
          }),

    /** The newest text once earlier copies have been stored, or '' if there is none. */
    latestText: () =>
      queries.selectLatest(database).then(
        (latest) => latest?.text ?? '',
        (error) => {
          report('read the latest copy', error);
          return '';
        },
      ),
  };
}
