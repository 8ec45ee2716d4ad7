import { useState } from 'react';
import { Keyboard } from 'react-native';

import { check } from '../../services/snippets/rules';
import { usePrompts } from '../savedText/usePrompts';

/** A draft, checked by the service's own schema. A save that fails says why and keeps the draft. */
export function useForm({ initial, schema, store, onSaved }) {
  const [draft, setDraft] = useState(initial);
  const [errors, setErrors] = useState({});
  const [saving, setSaving] = useState(false);
  const { report } = usePrompts();

  function set(name, value) {
    const next = { ...draft, [name]: value };
    setDraft(next);
    // An emptied field is only a mistake once Save is pressed.
    setErrors({ ...errors, [name]: value ? check(schema, next).errors?.[name] : undefined });
  }

  async function save() {
    setSaving(true);
    const result = await store(draft);
    setSaving(false);
    if (result.errors) return setErrors(result.errors);
    if (!report(result)) return undefined;
    Keyboard.dismiss();
    return onSaved(result.id, draft);
  }

  const changed = Object.keys(draft).some((name) => draft[name] !== initial[name]);
  return { draft, errors, changed, saving, set, save };
}
