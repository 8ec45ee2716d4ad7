import { useState } from 'react';
import { useStore } from 'zustand';

import { useConfirm } from '../../contexts/ConfirmContext';
import { services } from '../../services';
import { kaomojiFavorites } from '../../services/kaomojiFavorites';

export function useFavorites() {
  const confirm = useConfirm();
  const { items, error } = useStore(kaomojiFavorites.store);
  const [draft, setDraft] = useState('');
  const [problem, setProblem] = useState(null);

  function edit(text) {
    setDraft(text);
    setProblem(null);
  }

  async function add() {
    const { ok, message } = await kaomojiFavorites.add(draft);
    setProblem(message);
    // Whatever was typed while it was being saved stays.
    if (ok) setDraft((now) => (now === draft ? '' : now));
  }

  async function remove(kaomoji) {
    const question = {
      title: 'Remove this favorite?',
      message: kaomoji,
      confirmLabel: 'Remove',
      destructive: true,
    };
    if (!(await confirm(question))) return;
    const { ok, message } = await kaomojiFavorites.remove(kaomoji);
    if (!ok) services.notices.post(message);
  }

  return {
    list: { items, error, reload: kaomojiFavorites.reload },
    form: { draft, problem, edit, add },
    remove,
  };
}
