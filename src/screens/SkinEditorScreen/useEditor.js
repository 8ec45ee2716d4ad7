import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { services } from '../../services';
import { shownSkin } from '../../services/skins/shownSkin';
import { workshop } from '../../services/skins/workshop';
import { SkinNameSchema } from '../../skins/schema';
import { SECTIONS } from './constants';
import { useSkinActions } from './useSkinActions';

/** The draft as it is drawn. Its plain colour shows while its media is looked for. */
function useShownSkin(skin) {
  const background = skin?.background;
  const [found, setFound] = useState(null);
  useEffect(() => {
    if (!background?.localUri) return undefined;
    let current = true;
    workshop.locate(background).then((uri) => current && setFound({ localUri: background.localUri, uri }));
    return () => (current = false);
  }, [background]);

  return useMemo(() => {
    if (!skin) return null;
    if (!background.localUri || found?.localUri === background.localUri) return shownSkin(skin, found?.uri);
    return { ...shownSkin(skin, null), missing: undefined };
  }, [skin, background, found]);
}

export function useEditor(navigation) {
  const actions = useSkinActions(navigation);
  const { draft } = useStore(workshop.draft);
  const skin = draft?.skin;
  const saved = useStore(
    workshop.library,
    ({ entries }) => entries.find((entry) => entry.skin.id === skin?.id)?.skin,
  );
  const [chosen, setChosen] = useState({});
  const section = chosen.id === skin?.id && chosen.section ? chosen.section : SECTIONS[0].id;
  const setSection = (next) => setChosen({ id: skin.id, section: next });

  useFocusEffect(
    useCallback(() => {
      workshop.open();
      return () => void workshop.leave();
    }, []),
  );

  const [nameIssue] = (skin && v.safeParse(SkinNameSchema, skin.name).issues) || [];
  const whenNamed = (task) => () => (nameIssue ? setSection('details') : task());

  async function save() {
    const outcome = await actions.whileBusy('save', workshop.save);
    if (outcome === 'locked') navigation.navigate('Premium');
    if (outcome !== 'saved') return;
    actions.showMySkins();
    services.notices.post(`“${skin.name.trim()}” is saved${saved ? '' : ' and on your keyboard'}.`);
  }

  async function discard() {
    if (!(await actions.mayDropDraft())) return;
    await workshop.discard();
    actions.showGallery();
  }

  return {
    skin,
    tried: draft?.tried,
    shown: useShownSkin(skin),
    section,
    setSection,
    nameError: nameIssue && `The name ${nameIssue.message}.`,
    busy: actions.busy,
    change: workshop.change,
    chooseMedia: (type) => actions.whileBusy('media', () => workshop.chooseMedia(type)),
    save: whenNamed(save),
    exportSkin: whenNamed(() => actions.exportSkin(skin)),
    importSkin: actions.importSkin,
    startBlank: () => actions.startFrom(),
    remove: saved && (() => actions.remove(saved)),
    discard,
  };
}
