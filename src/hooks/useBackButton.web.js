import { useEffect, useEffectEvent } from 'react';

/** In a browser, Escape stands for the system's back button. */
export function useBackButton(active, onBack) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return undefined;
    const onKeyUp = (event) => event.key === 'Escape' && goBack();
    document.addEventListener('keyup', onKeyUp);
    return () => document.removeEventListener('keyup', onKeyUp);
  }, [active]);
}
