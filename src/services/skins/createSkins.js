import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { STANDARD, findBuiltIn } from '../../skins/catalogue';
import { describeFailure } from '../database/failures';
import { createStoredValues } from '../settings/createStoredValues';
import { locateMedia, missingMediaNotice, shownSkin } from './shownSkin';
import { createSkinTable } from './skinTable';

const FIELDS = {
  keyStyles: {
    label: 'your choice of Clear or Frosted keys',
    initial: {},
    schema: v.record(v.string(), v.picklist(['clear', 'frosted'])),
  },
};

const isBuiltInPicture = (skin) => skin.builtIn && skin.background.type === 'artwork';

/** A built-in picture with the keys that the user last applied it with. */
export function withChosenKeys(skin, keyStyles) {
  const keyStyle = isBuiltInPicture(skin) && keyStyles[skin.id];
  return keyStyle && keyStyle !== skin.keyStyle ? { ...skin, keyStyle } : skin;
}

/** Which skin the keyboard wears. It reads that one skin and no other. */
export function createSkins(storage, mediaFolder) {
  const { notices, premium, settings } = storage;
  const table = createSkinTable(storage);
  const choices = createStoredValues(storage, 'skins', FIELDS);
  const store = createStore(() => ({ active: STANDARD }));
  let latest;
  let unreadableId;

  async function chosenSkin() {
    const { activeSkinId } = settings.store.getState();
    const builtIn = findBuiltIn(activeSkinId);
    if (builtIn) return withChosenKeys(builtIn, choices.store.getState().keyStyles);
    const entry = await table.find(activeSkinId);
    if (entry && !entry.skin && unreadableId !== entry.id) {
      unreadableId = entry.id;
      notices.post('Your skin could not be read, so the keyboard wears Standard.');
    }
    return entry?.skin;
  }

  async function skinToWear() {
    try {
      const skin = await chosenSkin();
      if (!skin || !premium.allowsSkin(skin)) return STANDARD;
      return shownSkin(skin, await locateMedia(skin.background, mediaFolder));
    } catch (error) {
      if (!error.status) notices.post(describeFailure('load your skin', error));
      return STANDARD;
    }
  }

  function wear(skin) {
    if (JSON.stringify(skin) === JSON.stringify(store.getState().active)) return;
    store.setState({ active: skin });
    if (skin.missing) notices.post(missingMediaNotice(skin));
  }

  /** Resolves once the newest choice is worn. A slower, older look-up never overtakes it. */
  function refresh() {
    const turn = skinToWear().then((skin) => (latest === turn ? wear(skin) : latest));
    latest = turn;
    return turn;
  }

  /** False, changing nothing, when the skin needs Premium. */
  async function apply(skin) {
    if (!premium.allowsSkin(skin)) return false;
    const keyStyles = { ...choices.store.getState().keyStyles, [skin.id]: skin.keyStyle };
    await Promise.all([
      isBuiltInPicture(skin) && choices.update({ keyStyles }),
      settings.update({ activeSkinId: skin.id }),
      refresh(),
    ]);
    return true;
  }

  const ready = Promise.all([settings.ready, premium.ready, choices.ready]).then(() => {
    settings.store.subscribe((now, before) => now.activeSkinId !== before.activeSkinId && refresh());
    premium.store.subscribe((now, before) => now.premium !== before.premium && refresh());
    return refresh();
  });

  return { store, choices: choices.store, ready, apply, refresh };
}
