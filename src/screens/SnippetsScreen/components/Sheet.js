import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { Keyboard, Pressable, StyleSheet, Text, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { SPACE } from '../../../constants/layout';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useBackButton } from '../../../hooks/useBackButton';
import { useStyles } from '../styles';

const DISCARD = {
  title: 'Discard your changes?',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};
const HEADER = [0];

/** A form in a bottom sheet. Save stays in view over the keyboard, and leaving asks before text is lost. */
export function Sheet({ title, form: { changed, saving, save }, canSave = true, onClose, children }) {
  const styles = useStyles();
  const confirm = useConfirm();

  async function leave() {
    if (changed && !(await confirm(DISCARD))) return;
    Keyboard.dismiss();
    onClose();
  }
  useBackButton(useIsFocused(), leave);

  return (
    <View style={StyleSheet.absoluteFill} role="dialog" aria-label={title}>
      <Pressable style={[StyleSheet.absoluteFill, styles.scrim]} onPress={leave} tabIndex={-1} aria-hidden />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={SPACE.sm}
        handleComponent={null}
        enableContentPanningGesture={false}
        backgroundStyle={styles.sheet}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={HEADER}>
          <View style={styles.sheetTop}>
            <View style={styles.sheetHeader}>
              <IconButton icon="close" label="Close" onPress={leave} />
              <Text style={styles.sheetTitle} role="heading" numberOfLines={1}>
                {title}
              </Text>
              {canSave && <Button title="Save" busy={saving} onPress={save} />}
            </View>
          </View>
          <View style={styles.form}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
