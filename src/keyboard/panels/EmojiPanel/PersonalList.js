import { describeFailure } from '../../../services/database/failures';
import { useKeyboardView } from '../../contexts';
import { PanelEmpty } from '../../parts/PanelEmpty';
import { LockedNotice } from '../savedText/LockedNotice';

/** Shows `children` only when the user's own list may be seen and has something in it, and otherwise why not. */
export function PersonalList({ name, items, error, empty, children }) {
  const personal = useKeyboardView((view) => view.privacy.personal);
  if (!personal) return <LockedNotice name={name} />;
  if (error) return <PanelEmpty title="Not available" message={describeFailure(`read ${name}`, error)} />;
  if (!items) return null;
  return items.length > 0 ? children : <PanelEmpty {...empty} />;
}
