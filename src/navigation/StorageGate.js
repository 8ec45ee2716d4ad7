import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { services } from '../services';

/** Only one browser tab can hold the database. Any other says so, and shows none of the app. */
export function StorageGate({ children }) {
  const status = useStore(services.storageState, (state) => state.status);
  if (status !== 'otherTab') return children;
  return (
    <EmptyState
      icon="browsers-outline"
      title="Coral Keyboard is open in another tab"
      message="Your skins, snippets and clips are safe there. Carry on in that tab, or close it and reload this one."
    >
      <Button title="Reload" icon="refresh" onPress={() => globalThis.location.reload()} />
    </EmptyState>
  );
}
