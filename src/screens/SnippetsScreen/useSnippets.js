import { useState } from 'react';
import { useStore } from 'zustand';

import { services } from '../../services';
import { useCategories, useSnippetList } from '../../services/hooks/useLists';
import { LIMIT_MESSAGES } from '../../services/premium/limits';
import { ALL_TAB, describeTabs } from '../../services/snippets/tabs';
import { usePrompts } from '../savedText/usePrompts';

const { snippets } = services;

export function useSnippets() {
  const [chosen, choose] = useState(ALL_TAB);
  const [editing, setEditing] = useState({});
  const categories = useCategories();
  const { tabs, tab, category } = describeTabs(categories, chosen);
  const list = useSnippetList({ categoryId: category?.id });
  const premium = useStore(services.premium.store, (state) => state.premium);
  const { offerPremium, report, confirmDeletion } = usePrompts();

  const closeEditor = () => setEditing({});

  async function addSnippet(body) {
    if (!(await snippets.hasRoom())) return offerPremium(LIMIT_MESSAGES.snippets);
    return setEditing({ snippet: { title: '', body, categoryId: category?.id ?? null, editable: true } });
  }

  async function deleteSnippet() {
    if (!(await confirmDeletion('Delete this snippet?'))) return;
    if (report(await snippets.remove(editing.snippet.id))) closeEditor();
  }

  async function deleteCategory() {
    if (await confirmDeletion(`Delete “${category.name}”?`, 'Its snippets stay, under All.')) {
      report(await snippets.removeCategory(category.id));
    }
  }

  async function reorder(from, to) {
    if (report(await snippets.move(list.items[from].id, list.items[to].id))) await list.reload();
  }

  function showTab(id) {
    choose(id);
    closeEditor();
  }

  return {
    tabs,
    tab,
    category,
    categories,
    list,
    editing,
    editable: premium || editing.snippet?.editable,
    choose,
    addSnippet,
    deleteSnippet,
    deleteCategory,
    reorder,
    closeEditor,
    editSnippet: (snippet) => setEditing({ snippet }),
    editCategory: (draft) => setEditing({ category: draft }),
    showCategory: showTab,
    showSnippet: (_, { categoryId }) => showTab(categoryId === tab ? tab : ALL_TAB),
  };
}
