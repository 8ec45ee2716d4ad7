import { createStore } from 'zustand/vanilla';

export const PAGE_SIZE = 30;

/** Holds as much of a long list as has been scrolled to. `items` is null until the first page arrives. */
export function createPager(load) {
  const store = createStore(() => ({ items: null, complete: false, error: null }));
  let newest = null;

  async function fetchAfter(kept, limit) {
    const request = load({ limit, offset: kept.length });
    newest = request;
    const next = await request.then(
      (rows) => ({ items: [...kept, ...rows], complete: rows.length < limit, error: null }),
      (error) => ({ error }),
    );
    if (newest !== request) return;
    newest = null;
    store.setState(next);
  }

  /** Reads all that is shown again, and one more, so that the list keeps its place. */
  const reload = () => fetchAfter([], Math.max(PAGE_SIZE, (store.getState().items?.length ?? 0) + 1));

  async function loadMore() {
    const { items, complete } = store.getState();
    if (items && !complete && !newest) await fetchAfter(items, PAGE_SIZE);
  }

  return { store, reload, loadMore };
}
