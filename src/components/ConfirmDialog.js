import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/layout';
import { TYPE } from '../constants/typography';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useBackButton } from '../hooks/useBackButton';
import { Button } from './Button';

export function ConfirmDialog({
  title,
  message,
  confirmLabel = 'OK',
  cancelLabel = 'Cancel',
  destructive,
  onAnswer,
}) {
  const styles = useStyles();
  const cancel = () => onAnswer(false);
  useBackButton(true, cancel);

  return (
    <View style={styles.scrim}>
      <Pressable style={StyleSheet.absoluteFill} onPress={cancel} tabIndex={-1} aria-hidden />
      <View style={styles.dialog} role="alertdialog" aria-modal aria-label={title}>
        <ScrollView contentContainerStyle={styles.words}>
          <Text style={styles.title} role="heading">
            {title}
          </Text>
          {message ? <Text style={styles.message}>{message}</Text> : null}
        </ScrollView>
        <View style={styles.actions}>
          <Button variant="plain" title={cancelLabel} onPress={cancel} />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            title={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '100%',
    padding: SPACE.xl,
    gap: SPACE.xl,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    boxShadow: shadow.raised,
  },
  words: { gap: SPACE.sm },
  title: { ...TYPE.title, color: colors.text },
  message: { ...TYPE.body, lineHeight: 22, color: colors.muted },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACE.sm },
}));
