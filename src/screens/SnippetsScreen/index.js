import { View } from 'react-native';

import { Covered } from '../../components/Covered';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { PHRASES_TAB } from '../../services/snippets/tabs';
import { CategoryBar } from './components/CategoryBar';
import { CategoryEditor } from './components/CategoryEditor';
import { PhraseList } from './components/PhraseList';
import { SnippetEditor } from './components/SnippetEditor';
import { SnippetList } from './components/SnippetList';
import { useStyles } from './styles';
import { useSnippets } from './useSnippets';

export default function SnippetsScreen() {
  const styles = useStyles();
  const { tabs, tab, category, categories, list, editing, editable, ...actions } = useSnippets();

  return (
    <View style={styles.fill}>
      <Covered covered={Boolean(editing.snippet ?? editing.category)}>
        <Screen scroll={false}>
          <CategoryBar
            tabs={tabs}
            tab={tab}
            category={category}
            onChoose={actions.choose}
            onEdit={actions.editCategory}
            onDelete={actions.deleteCategory}
          />
          {tab === PHRASES_TAB ? (
            <PhraseList onCopy={actions.addSnippet} />
          ) : (
            <>
              <SnippetList
                key={tab}
                list={list}
                category={category}
                onOpen={actions.editSnippet}
                onReorder={actions.reorder}
              />
              <FloatingButton icon="add" label="Add a snippet" onPress={() => actions.addSnippet('')} />
            </>
          )}
        </Screen>
      </Covered>
      {editing.snippet && (
        <SnippetEditor
          snippet={editing.snippet}
          editable={editable}
          categories={categories}
          onSaved={actions.showSnippet}
          onDelete={actions.deleteSnippet}
          onClose={actions.closeEditor}
        />
      )}
      {editing.category && (
        <CategoryEditor
          category={editing.category}
          onSaved={actions.showCategory}
          onClose={actions.closeEditor}
        />
      )}
    </View>
  );
}
