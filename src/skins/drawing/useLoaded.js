import { useEffect, useState } from 'react';

/**
 * What `load(source)` gives, released when the source changes. It is undefined while loading, and null when
 * there is no source or it cannot be loaded.
 */
export function useLoaded(source, load) {
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    if (!source) return undefined;
    let wanted = true;
    const loading = load(source).catch(() => null);
    loading.then((value) => wanted && setLoaded({ source, value }));
    return () => {
      wanted = false;
      setLoaded(null);
      loading.then((value) => value?.dispose());
    };
  }, [source, load]);

  if (!source) return null;
  return loaded?.source === source ? loaded.value : undefined;
}
