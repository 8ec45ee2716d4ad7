import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { services } from '../../services';
import { skins } from '../../services/skins';
import { withChosenKeys } from '../../services/skins/createSkins';
import { workshop } from '../../services/skins/workshop';
import { MY_SKINS, SHELVES } from './constants';
import { builtInOn } from './shelves';

/** `params.shelf` and `params.previewId` are how the editor points at a skin that it saved or imported. */
export function useGallery(navigation, params) {
  const [shelf, setShelf] = useState(params?.shelf ?? SHELVES[0].id);
  const [previewId, setPreviewId] = useState(params?.previewId ?? null);
  const [followed, setFollowed] = useState(params);
  if (params?.shelf && params !== followed) {
    setFollowed(params);
    setShelf(params.shelf);
    setPreviewId(params.previewId ?? null);
  }

  const { status, entries } = useStore(workshop.library);
  const { keyStyles } = useStore(skins.choices);
  const activeId = useStore(skins.store, (state) => state.active.id);
  const { premium } = useStore(services.premium.store);

  useFocusEffect(useCallback(() => void workshop.load(), []));

  const builtIn = useMemo(
    () => (shelf === MY_SKINS ? null : builtInOn(shelf).map((skin) => withChosenKeys(skin, keyStyles))),
    [shelf, keyStyles],
  );
  const shown = builtIn ?? entries.map((entry) => entry.shown);

  const openPreview = useCallback((id) => {
    Keyboard.dismiss();
    setPreviewId(id);
  }, []);

  async function apply(skin) {
    if (!(await skins.apply(skin))) return navigation.navigate('Premium');
    setPreviewId(null);
    if (!skin.missing) services.notices.post(`“${skin.name}” is on your keyboard.`);
  }

  return {
    shelf,
    setShelf,
    status,
    reload: workshop.load,
    skins: shown,
    activeId,
    premium,
    previewed: shown.find((skin) => skin.id === previewId),
    storedSkin: entries.find(({ skin }) => skin.id === previewId)?.skin,
    openPreview,
    closePreview: () => setPreviewId(null),
    apply,
  };
}
