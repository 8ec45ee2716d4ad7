import { Pressable, ScrollView, Text, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../contexts/ThemeContext';
import { useKeyboardOpen } from '../../../navigation/AppWindow';
import { SECTIONS } from '../constants';
import { useStyles } from '../styles';
import { BackgroundSection } from './BackgroundSection';
import { DetailsSection } from './DetailsSection';
import { ColorsSection, EffectsSection, KeysSection } from './KeySections';

const CONTENT = {
  background: BackgroundSection,
  keys: KeysSection,
  colors: ColorsSection,
  effects: EffectsSection,
  details: DetailsSection,
};

function SectionTabs({ value, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.tabBar}>
      <View style={styles.tabs} role="tablist">
        {SECTIONS.map(({ id, name, icon }) => (
          <Pressable
            key={id}
            role="tab"
            aria-label={name}
            aria-selected={id === value}
            style={({ pressed }) => [styles.tab, id === value && styles.activeTab, pressed && styles.pressed]}
            onPress={() => onChange(id)}
          >
            <Icon
              name={id === value ? icon : `${icon}-outline`}
              size={22}
              color={id === value ? colors.accent : colors.muted}
            />
            <Text
              style={[styles.tabLabel, id === value && styles.activeLabel]}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

/** The options, a section at a time. The tabs give way to the keyboard, so that a field has room. */
export function Options({ editor }) {
  const styles = useStyles();
  const keyboardOpen = useKeyboardOpen();
  const Section = CONTENT[editor.section];
  return (
    <View style={[styles.fill, editor.busy === 'import' && styles.untouchable]}>
      {!keyboardOpen && <SectionTabs value={editor.section} onChange={editor.setSection} />}
      <ScrollView
        key={`${editor.skin.id} ${editor.section}`}
        testID="skin-options"
        contentContainerStyle={styles.sections}
        keyboardShouldPersistTaps="handled"
      >
        <Section {...editor} />
      </ScrollView>
    </View>
  );
}
