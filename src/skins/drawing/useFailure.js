import { useCallback, useState } from 'react';

/** Wraps drawing that runs outside React, so that what it throws still reaches the error boundary above. */
export function useFailure() {
  const [, update] = useState();
  return useCallback((draw) => {
    try {
      draw();
    } catch (error) {
      update(() => {
        throw error;
      });
    }
  }, []);
}
