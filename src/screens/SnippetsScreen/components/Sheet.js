import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useContext, useState } from 'react';
import { Keyboard, Platform, Text, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Scrim } from '../../../components/Scrim';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { useBox } from '../../../hooks/useBox';
import { useSheetChrome } from '../../../hooks/useSheetChrome';
import { revealFocus } from '../revealFocus';
import { HEADER_HEIGHT, useStyles } from '../styles';

const DISCARD = {
  title: 'Discard your changes?',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

// Over a landscape keyboard there is room for the field alone, so Close and Save stand beside it.
const ROOM_FOR_HEADER = 200;

// The sheet fills a frame that is sized here. Sizing itself, it would stay under the keyboard whenever
// it had to rise to the very top: the library ignores a move to position 0.
const WHOLE_FRAME = ['100%'];

// The sheet takes its handle as a component, which would be mounted again on every keystroke if made inline.
const HeaderContext = createContext(null);
const Handle = () => useContext(HeaderContext);

const CrampedContext = createContext(false);
export const useCramped = () => useContext(CrampedContext);

/** A form in a bottom sheet. Save stays in view over the keyboard, and leaving asks before text is lost. */
export function Sheet({ title, form: { changed, saving, save }, canSave = true, onClose, children }) {
  const styles = useStyles();
  const confirm = useConfirm();
  const [box, onLayout] = useBox();
  const [formHeight, setFormHeight] = useState(ROOM_FOR_HEADER);
  const cramped = Boolean(box) && box.height < ROOM_FOR_HEADER;

  async function leave() {
    if (changed && !(await confirm(DISCARD))) return;
    Keyboard.dismiss();
    onClose();
  }
  useSheetChrome(leave);

  const close = <IconButton icon="close" label="Close" onPress={leave} />;
  const saveButton = canSave && <Button title="Save" busy={saving} onPress={save} />;
  const header = (
    <View style={styles.sheetHeader}>
      {close}
      <Text style={styles.sheetTitle} role="heading" numberOfLines={1}>
        {title}
      </Text>
      {saveButton}
    </View>
  );

  return (
    <View style={styles.overlay} role="dialog" aria-label={title} onLayout={onLayout}>
      <Scrim onPress={leave} />
      <View style={[styles.frame, { height: formHeight + (cramped ? 0 : HEADER_HEIGHT) }]}>
        <HeaderContext value={cramped ? null : header}>
          <BottomSheet
            // Otherwise a browser scrolls the header away too, to show a field.
            detached={Platform.OS === 'web'}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            snapPoints={WHOLE_FRAME}
            enableDynamicSizing={false}
            handleComponent={Handle}
            enableHandlePanningGesture={false}
            enableContentPanningGesture={false}
            backgroundStyle={styles.sheet}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled" onLayout={revealFocus}>
              <View
                style={[styles.form, cramped && styles.crampedForm]}
                onLayout={({ nativeEvent }) => setFormHeight(nativeEvent.layout.height)}
              >
                <CrampedContext value={cramped}>{children}</CrampedContext>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </HeaderContext>
      </View>
      {cramped && (
        <View style={styles.beside}>
          {close}
          {saveButton}
        </View>
      )}
    </View>
  );
}
