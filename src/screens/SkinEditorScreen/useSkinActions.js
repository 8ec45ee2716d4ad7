import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useConfirm } from '../../contexts/ConfirmContext';
import { services } from '../../services';
import { workshop } from '../../services/skins/workshop';
import { MY_SKINS } from '../GalleryScreen/constants';

const IMPORTED = {
  saved: (name) => `“${name}” was added to My skins.`,
  known: (name) => `“${name}” is already in My skins.`,
  drafted: (name) => `“${name}” is in the editor to try. Saving it needs Premium.`,
};

const currentDraft = () => workshop.draft.getState().draft;

/** What the gallery and the editor both do to skins, with the questions that come first. */
export function useSkinActions(navigation) {
  const route = useRoute();
  const confirm = useConfirm();
  const [busy, setBusy] = useState(null);

  function whileBusy(name, task) {
    setBusy(name);
    return task().finally(() => setBusy(null));
  }

  const mayDropDraft = async () =>
    !currentDraft()?.edited ||
    confirm({
      title: 'Discard your unsaved skin?',
      message: `Your changes to “${currentDraft().skin.name}” will be lost.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      destructive: true,
    });

  function showGallery(params) {
    // A long import may end after the user has gone elsewhere.
    if (!navigation.isFocused()) return;
    // Leaving first takes the editor out of the history, so that Back does not open it again.
    if (route.name === 'SkinEditor' && navigation.canGoBack()) navigation.goBack();
    navigation.navigate('Gallery', params);
  }

  const showMySkins = (previewId) => showGallery({ shelf: MY_SKINS, previewId });

  async function openEditor(start) {
    if (!(await mayDropDraft())) return;
    await start();
    navigation.navigate('SkinEditor');
  }

  function edit(skin) {
    if (currentDraft()?.skin.id === skin.id) return navigation.navigate('SkinEditor');
    return openEditor(() => workshop.edit(skin));
  }

  async function importSkin() {
    // Without Premium an import can only be previewed, and so takes the draft's place.
    if (!services.premium.store.getState().premium && !(await mayDropDraft())) return;
    const { skin, outcome } = (await whileBusy('import', workshop.importSkin)) ?? {};
    if (!outcome) return;
    if (outcome !== 'drafted') showMySkins(skin.id);
    else if (navigation.isFocused()) navigation.navigate('SkinEditor');
    services.notices.post(IMPORTED[outcome](skin.name));
  }

  async function remove({ id, name }) {
    const agreed = await confirm({
      title: `Delete “${name}”?`,
      message: 'This cannot be undone. Export the skin first to keep a copy.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (agreed && (await workshop.remove(id))) showMySkins();
  }

  return {
    busy,
    whileBusy,
    mayDropDraft,
    showGallery,
    showMySkins,
    startFrom: (skin) => openEditor(() => workshop.startFrom(skin)),
    edit,
    importSkin,
    exportSkin: (skin) => whileBusy('export', () => workshop.exportSkin(skin)),
    remove,
  };
}
