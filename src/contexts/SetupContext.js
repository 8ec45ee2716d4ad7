import { createContext, useContext, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { host } from '../../modules/keyboard-host';
import { useForeground } from '../hooks/useForeground';

// Android announces neither change, and applies a choice in its picker a moment after the picker closes.
const POLL_MS = 1000;

const SetupContext = createContext(null);

/** Keeps `{ enabled, selected, done }` current, and renders its children once that is known. */
export function SetupProvider({ children }) {
  const [status, setStatus] = useState(null);
  const foreground = useForeground();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    if (!foreground) return undefined;
    async function check() {
      const { enabled, selected } = await host.getStatus();
      setStatus((known) =>
        known?.enabled === enabled && known.selected === selected
          ? known
          : { enabled, selected, done: enabled && selected },
      );
    }
    const poll = () => check().catch(showBoundary);
    poll();
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, [foreground, showBoundary]);

  return status && <SetupContext value={status}>{children}</SetupContext>;
}

export const useSetupStatus = () => useContext(SetupContext);
