import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import { usePalette } from '../contexts';
import { KeyboardIcon } from './KeyboardIcon';
import { KeyboardText } from './KeyboardText';

/** Says why a panel has nothing to show and what to do next. `children` are its keys. */
export function PanelEmpty({ icon, title, message, children }) {
  const palette = usePalette();
  return (
    <ScrollView contentContainerStyle={styles.empty} keyboardShouldPersistTaps="always">
      {icon ? <KeyboardIcon name={icon} size={28} color={palette.mutedLabel} /> : null}
      <KeyboardText style={styles.title}>{title}</KeyboardText>
      {message ? (
        <KeyboardText tone="mutedLabel" style={styles.message}>
          {message}
        </KeyboardText>
      ) : null}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: SPACE.md },
  title: { fontSize: 16, fontWeight: '600', textAlign: 'center' },
  message: { maxWidth: 320, marginBottom: SPACE.xs, fontSize: 13, lineHeight: 18, textAlign: 'center' },
});
