export const ALL_TAB = 'all';
export const PHRASES_TAB = 'phrases';

/** The tabs that the screen and the panel share. A chosen category that has since been deleted gives All. */
export function describeTabs(categories, chosen) {
  const tabs = [
    { id: ALL_TAB, label: 'All' },
    { id: PHRASES_TAB, label: 'Quick phrases' },
    ...categories.map(({ id, name }) => ({ id, label: name })),
  ];
  return {
    tabs,
    tab: tabs.some(({ id }) => id === chosen) ? chosen : ALL_TAB,
    category: categories.find(({ id }) => id === chosen) ?? null,
  };
}
