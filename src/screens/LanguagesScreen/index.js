import { ScrollView } from 'react-native';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { TestField } from '../../components/TestField';
import { TextField } from '../../components/TextField';
import { LanguageOrder } from './components/LanguageOrder';
import { LanguageSwitch } from './components/LanguageSwitch';
import { LayoutChoice } from './components/LayoutChoice';
import { useStyles } from './styles';
import { useLanguages } from './useLanguages';

// Turning a language on adds rows above the list, which must not move under the finger.
const KEEP_PLACE = { minIndexForVisible: 0 };

export default function LanguagesScreen() {
  const styles = useStyles();
  const { enabled, withLayouts, matches, query, setQuery, isOn, setEnabled, setLayout, reorder } =
    useLanguages();

  return (
    <Screen scroll={false}>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_PLACE}
      >
        {/* A search has the screen to itself, so that its results show above the keyboard. */}
        {!query && (
          <>
            <LanguageOrder enabled={enabled} onReorder={reorder} onSwitch={setEnabled} />
            {withLayouts.length > 0 && (
              <Group title="Layouts">
                {withLayouts.map(({ code, layout }) => (
                  <LayoutChoice key={code} code={code} layout={layout} onChoose={setLayout} />
                ))}
              </Group>
            )}
            <TestField />
          </>
        )}
        <Group title="All languages">
          <TextField
            label="Find a language"
            placeholder="Find a language"
            hideLabel
            value={query}
            onChangeText={setQuery}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            style={styles.search}
          />
          {matches.map((code) => (
            <LanguageSwitch key={code} code={code} on={isOn(code)} onSwitch={setEnabled} />
          ))}
          {matches.length === 0 && (
            <Row icon="search-outline" title="No such language" detail="Try its English name or its own." />
          )}
        </Group>
      </ScrollView>
    </Screen>
  );
}
