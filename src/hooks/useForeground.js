import { useEffect, useState } from 'react';
import { host } from '../../modules/keyboard-host';

/** Whether the companion is in front. AppState cannot say: it is also active whenever the keyboard shows. */
export function useForeground() {
  const [foreground, setForeground] = useState(true);
  useEffect(() => {
    const subscription = host.addListener('companion', (event) => setForeground(event.foreground));
    return () => subscription.remove();
  }, []);
  return foreground;
}
