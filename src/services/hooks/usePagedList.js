import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { createPager } from './createPager';

/**
 * The rows of `load({ limit, offset })`, a page at a time, read again whenever `store` changes.
 * A new `load` starts a new list, so memoise it.
 */
export function usePagedList(load, store) {
  const pager = useMemo(() => createPager(load), [load]);
  useEffect(() => {
    pager.reload();
    return store.subscribe(pager.reload);
  }, [pager, store]);
  return { ...useStore(pager.store), loadMore: pager.loadMore, reload: pager.reload };
}
