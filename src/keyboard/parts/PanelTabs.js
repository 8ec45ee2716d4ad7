import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { usePalette } from '../contexts';
import { KeyboardIcon } from './KeyboardIcon';
import { KeyboardText } from './KeyboardText';

/** A scrolling line of `{ id, label }` tabs. A tab with an `icon` or a `glyph` shows that, and speaks its label. */
export function PanelTabs({ tabs, value, onChange, style }) {
  const palette = usePalette();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.line}
    >
      {tabs.map(({ id, label, icon, glyph }) => {
        const selected = id === value;
        const tone = selected ? 'onAccent' : 'label';
        return (
          <Pressable
            key={id}
            role="tab"
            aria-label={label}
            aria-selected={selected}
            style={styles.tab}
            onPress={() => onChange(id)}
          >
            {({ pressed }) => (
              <View
                style={[
                  styles.pill,
                  pressed && { backgroundColor: palette.pressed },
                  selected && { backgroundColor: palette.accent },
                ]}
              >
                {icon ? (
                  <KeyboardIcon name={icon} size={20} color={palette[tone]} />
                ) : (
                  <KeyboardText tone={tone} style={glyph ? styles.glyph : styles.label} numberOfLines={1}>
                    {glyph ?? label}
                  </KeyboardText>
                )}
              </View>
            )}
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, height: SIZE.target },
  line: { paddingHorizontal: SPACE.sm },
  tab: { minWidth: SIZE.target, maxWidth: 200, justifyContent: 'center' },
  pill: {
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
  },
  label: { fontSize: 14, fontWeight: '600' },
  glyph: { fontSize: 18 },
});
