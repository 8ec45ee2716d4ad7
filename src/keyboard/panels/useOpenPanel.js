import { useState } from 'react';
import { useKeyboardView } from '../contexts';

/** State that returns to `null` in a new field, and each time the keyboard is hidden. */
export function useOpenPanel(shown) {
  const fieldId = useKeyboardView((view) => view.fieldId);
  const visit = shown ? fieldId : 'hidden';
  const [panel, setPanel] = useState(null);
  const [lastVisit, setLastVisit] = useState(visit);
  if (visit !== lastVisit) {
    setLastVisit(visit);
    setPanel(null);
  }
  return [panel, setPanel];
}
