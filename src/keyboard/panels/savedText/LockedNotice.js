import { PanelEmpty } from '../../parts/PanelEmpty';

export function LockedNotice({ name }) {
  return (
    <PanelEmpty
      icon="lock-closed-outline"
      title="Your phone is locked"
      message={`Unlock it to use ${name}.`}
    />
  );
}
