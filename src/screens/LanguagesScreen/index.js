import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { Screen } from '../../components/Screen';
import { TestField } from '../../components/TestField';
import { TextField } from '../../components/TextField';
import { LanguageOrder } from './components/LanguageOrder';
import { LanguageSwitch } from './components/LanguageSwitch';
import { LayoutChoice } from './components/LayoutChoice';
import { useLanguages } from './useLanguages';

export default function LanguagesScreen() {
  const { enabled, withLayouts, matches, query, setQuery, isOn, setEnabled, setLayout, reorder } =
    useLanguages();

  return (
    <Screen>
      <LanguageOrder enabled={enabled} onReorder={reorder} onSwitch={setEnabled} />
      {withLayouts.length > 0 && (
        <Group title="Layouts">
          {withLayouts.map(({ code, layout }) => (
            <LayoutChoice key={code} code={code} layout={layout} onChoose={setLayout} />
          ))}
        </Group>
      )}
      <TestField />
      <TextField
        label="Find a language"
        placeholder="German, Español, 日本語…"
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {matches.length > 0 ? (
        <Group title="All languages">
          {matches.map((code) => (
            <LanguageSwitch key={code} code={code} on={isOn(code)} onSwitch={setEnabled} />
          ))}
        </Group>
      ) : (
        <EmptyState
          icon="search-outline"
          title="No such language"
          message="Try its English name or its own."
        />
      )}
    </Screen>
  );
}
