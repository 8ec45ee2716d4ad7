import { useState } from 'react';
import { useStore } from 'zustand';

import { useKeyboardView } from '../../contexts';

/**
 * The open tab of a pad whose first tab is the user's own list: that one if it has something to show, and
 * otherwise the second. It is null until the list has been read, and then changes only when the user says.
 */
export function useGroup([own, first], store) {
  const personal = useKeyboardView((view) => view.privacy.personal);
  const isRead = useStore(store, ({ items, error }) => Boolean(items ?? error));
  const hasItems = useStore(store, ({ items }) => items?.length > 0);
  const [group, setGroup] = useState(null);
  if (!group && isRead) setGroup(personal && hasItems ? own.id : first.id);
  return [group, setGroup];
}
