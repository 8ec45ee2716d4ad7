import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useState } from 'react';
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

// Over a landscape keyboard there is room for the field alone, so the header scrolls away with the form.
const ROOM_FOR_HEADER = 200;

// The sheet takes its handle as a component, which would be mounted again on every keystroke if made inline.
const HeaderContext = createContext(null);
const Handle = () => useContext(HeaderContext);

/** A form in a bottom sheet. Save stays in view over the keyboard, and leaving asks before text is lost. */
export function Sheet({ title, form: { changed, saving, save }, canSave = true, onClose, children }) {
  const styles = useStyles();
  const confirm = useConfirm();
  const [cramped, setCramped] = useState(false);

  async function leave() {
    if (changed && !(await confirm(DISCARD))) return;
    Keyboard.dismiss();
    onClose();
  }
  useBackButton(useIsFocused(), leave);

  const header = (
    <View style={styles.sheetHeader}>
      <IconButton icon="close" label="Close" onPress={leave} />
      <Text style={styles.sheetTitle} role="heading" numberOfLines={1}>
        {title}
      </Text>
      {canSave && <Button title="Save" busy={saving} onPress={save} />}
    </View>
  );

  return (
    <View
      style={StyleSheet.absoluteFill}
      role="dialog"
      aria-label={title}
      onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.height < ROOM_FOR_HEADER)}
    >
      <Pressable style={[StyleSheet.absoluteFill, styles.scrim]} onPress={leave} tabIndex={-1} aria-hidden />
      <HeaderContext value={cramped ? null : header}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={SPACE.sm}
          handleComponent={Handle}
          enableHandlePanningGesture={false}
          enableContentPanningGesture={false}
          backgroundStyle={styles.sheet}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {cramped && header}
            <View style={styles.form}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </HeaderContext>
    </View>
  );
}
