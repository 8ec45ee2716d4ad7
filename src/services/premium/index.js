import * as v from 'valibot';

import { createStoredValues } from '../settings/createStoredValues';
import { FREE_LAYOUT } from '../settings/fields';
import { FREE_LIMITS, NO_LIMITS } from './limits';

const FIELDS = { premium: { schema: v.boolean(), initial: false, label: 'your Premium status' } };

/** The one gate for Premium. It reads a stored flag, so the keyboard never has to ask the store. */
export function createPremium(storage) {
  const { store, ready, update } = createStoredValues(storage, 'entitlement', FIELDS);
  const isPremium = () => store.getState().premium;
  const freeViews = new WeakMap();

  /** The same settings give the same object, so this is safe in a store selector. */
  function effectiveSettings(settings) {
    if (isPremium()) return settings;
    if (!freeViews.has(settings)) freeViews.set(settings, { ...settings, ...FREE_LAYOUT });
    return freeViews.get(settings);
  }

  return {
    store,
    ready,
    effectiveSettings,
    setPremium: (premium) => update({ premium }),
    limits: () => (isPremium() ? NO_LIMITS : FREE_LIMITS),
    allowsSkin: (skin) => isPremium() || (skin.builtIn === true && !skin.premium),
  };
}
