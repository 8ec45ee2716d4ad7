import { useState } from 'react';
import { View } from 'react-native';

import { host } from '../../../../modules/keyboard-host';
import { SPACE } from '../../../constants/layout';
import { services } from '../../../services';
import { previewOf } from '../../../services/characters';
import { useCategories, useSnippetList } from '../../../services/hooks/useLists';
import { QUICK_PHRASES } from '../../../services/snippets/quickPhrases';
import { ALL_TAB, PHRASES_TAB, describeTabs } from '../../../services/snippets/tabs';
import { useKeyboardView } from '../../contexts';
import { PanelEmpty } from '../../parts/PanelEmpty';
import { PanelKey } from '../../parts/PanelKey';
import { PanelTabs } from '../../parts/PanelTabs';
import { LockedNotice } from '../savedText/LockedNotice';
import { SavedTextKey } from '../savedText/SavedTextKey';
import { SavedTextList } from '../savedText/SavedTextList';
import { useInsertText } from '../savedText/useInsertText';

const NAME = 'your snippets';
const PHRASES = { items: QUICK_PHRASES.map((body) => ({ id: body, body })) };

export default function SnippetsPanel() {
  const locked = useKeyboardView((view) => view.environment.locked);
  const [chosen, setChosen] = useState(ALL_TAB);
  const { tabs, tab, category } = describeTabs(useCategories({ locked }), chosen);
  const list = useSnippetList({ categoryId: category?.id, locked });
  const insert = useInsertText();
  if (locked) return <LockedNotice name={NAME} />;

  const renderItem = ({ item: { title, body } }) => (
    <View role="listitem">
      <SavedTextKey
        title={title}
        preview={previewOf(body)}
        spoken={`Insert ${title || previewOf(body)}`}
        onPress={() => insert(services.snippets.resolve(body))}
      />
    </View>
  );

  return (
    <>
      <PanelTabs tabs={tabs} value={tab} onChange={setChosen} />
      <SavedTextList
        key={tab}
        list={tab === PHRASES_TAB ? PHRASES : list}
        name={NAME}
        renderItem={renderItem}
        empty={
          <PanelEmpty
            title={category ? 'Nothing in this category' : 'No snippets yet'}
            message="Save text that you type often, then insert it with one tap."
          >
            <PanelKey
              accent
              icon="add"
              label="Add a snippet"
              style={{ paddingHorizontal: SPACE.lg }}
              onPress={() => host.openCompanion('snippets')}
            />
          </PanelEmpty>
        }
      />
    </>
  );
}
