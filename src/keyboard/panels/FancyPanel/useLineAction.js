import { useRef } from 'react';

import { services } from '../../../services';
import { useKeyboard } from '../../contexts';

/**
 * Gives `withLine(action)`, which reads the line as it is now and runs `action(line)` on it.
 * Taps during an action are dropped: they would work on text that is about to change.
 */
export function useLineAction() {
  const keyboard = useKeyboard();
  const busy = useRef(false);

  return async (action) => {
    if (busy.current) return;
    busy.current = true;
    try {
      // The engine gives null for a line that it may not read, or has already called too long.
      const line = await keyboard.readLine();
      if (line?.trim()) await action(line);
      else if (line !== null) services.notices.post('Type a line first, then come back here.');
    } finally {
      busy.current = false;
    }
  };
}
