import { useFocusEffect } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { useCallback, useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { services } from '../../services';
import { RETENTIONS } from '../../services/clips/retention';
import { useClipList } from '../../services/hooks/useLists';
import { usePrompts } from '../savedText/usePrompts';

const { clips, notices, settings, snippets } = services;

export function useClipboard() {
  const list = useClipList();
  const retention = useStore(settings.store, (state) => state.clipRetention);
  const premium = useStore(services.premium.store, (state) => state.premium);
  const { report, confirmDeletion } = usePrompts();

  useFocusEffect(
    useCallback(() => {
      clips.purge();
    }, []),
  );

  async function setRetention(clipRetention) {
    const { label } = RETENTIONS[clipRetention];
    const warning = `Unpinned copies older than ${label} are deleted now.`;
    if ((await clips.wouldExpire(clipRetention)) && !(await confirmDeletion('Delete older copies?', warning)))
      return;
    await settings.update({ clipRetention });
    await clips.purge();
  }

  async function clearUnpinned() {
    if (await confirmDeletion('Clear unpinned copies?', 'Pinned copies stay.')) await clips.clearUnpinned();
  }

  async function remove({ id, pinned, preview }) {
    if (!pinned || (await confirmDeletion('Delete this pinned copy?', preview))) await clips.remove(id);
  }

  async function saveAsSnippet({ id }) {
    const body = await clips.read(id);
    if (body !== null && report(await snippets.save({ title: '', body }))) notices.post('Saved as a snippet');
  }

  async function copy({ id }) {
    const text = await clips.read(id);
    if (text !== null) notices.post((await setStringAsync(text)) ? 'Copied' : 'Could not copy this text.');
  }

  const togglePin = ({ id, pinned }) => (pinned ? clips.unpin(id) : clips.pin(id));

  const actions = useRef(null);
  useEffect(() => {
    actions.current = { copy, togglePin, saveAsSnippet, remove };
  });
  const onAction = useCallback((name, clip) => actions.current[name](clip), []);

  return {
    list,
    retention,
    premium,
    setRetention,
    clearUnpinned,
    onAction,
  };
}
