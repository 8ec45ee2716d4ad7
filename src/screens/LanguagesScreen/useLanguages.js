import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { services } from '../../services';
import { LANGUAGES } from '../../typing/languages';

const fold = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

// People know some languages by their layout: Pinyin, Zhuyin, Telex.
const namesOf = ({ name, nativeName, layouts }) => [
  name,
  nativeName,
  ...Object.values(layouts).map((layout) => layout.name),
];

const search = (query) =>
  Object.keys(LANGUAGES).filter((code) =>
    namesOf(LANGUAGES[code]).some((name) => fold(name).includes(fold(query.trim()))),
  );

export function useLanguages() {
  const { store, setEnabled, setLayout, move } = services.languages;
  const enabled = useStore(store, (state) => state.enabled);
  const [query, setQuery] = useState('');

  return {
    enabled,
    withLayouts: enabled.filter(({ code }) => Object.keys(LANGUAGES[code].layouts).length > 1),
    matches: useMemo(() => search(query), [query]),
    query,
    setQuery,
    isOn: (code) => enabled.some((entry) => entry.code === code),
    setEnabled,
    setLayout,
    reorder: (from, to) => move(enabled[from].code, to),
  };
}
