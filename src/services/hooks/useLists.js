import { useCallback, useEffect, useState } from 'react';

import { services } from '..';
import { usePagedList } from './usePagedList';

const { clips, snippets } = services;

export function useClipList({ locked = false } = {}) {
  const load = useCallback((page) => clips.list({ ...page, locked }), [locked]);
  return usePagedList(load, clips.store);
}

export function useSnippetList({ categoryId, locked = false }) {
  const load = useCallback((page) => snippets.list({ ...page, categoryId, locked }), [categoryId, locked]);
  return usePagedList(load, snippets.store);
}

/** A failure leaves them as they were: the list of snippets beside them reports it. */
export function useCategories({ locked = false } = {}) {
  const [categories, setCategories] = useState([]);
  useEffect(() => {
    const load = () => snippets.listCategories({ locked }).then(setCategories, () => {});
    load();
    return snippets.store.subscribe(load);
  }, [locked]);
  return categories;
}
