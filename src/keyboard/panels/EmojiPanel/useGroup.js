import { useState } from 'react';

import { useKeyboardView } from '../../contexts';

/**
 * The open tab of a pad whose first tab is the user's own list: that one if it has something to show, and
 * otherwise the second. It is null until the list has been read, and then changes only when the user says.
 */
export function useGroup([own, first], { items, error }) {
  const personal = useKeyboardView((view) => view.privacy.personal);
  const [group, setGroup] = useState(null);
  if (!group && (items || error)) setGroup(personal && items?.length > 0 ? own.id : first.id);
  return [group, setGroup];
}
