import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Covered } from '../../components/Covered';
import { FloatingButton } from '../../components/FloatingButton';
import { TestField } from '../../components/TestField';
import { useBox } from '../../hooks/useBox';
import { useKeyboardOpen } from '../../navigation/AppWindow';
import { useSkinActions } from '../SkinEditorScreen/useSkinActions';
import { DraftReminder } from './components/DraftReminder';
import { MySkinsEmpty, MySkinsFooter } from './components/MySkins';
import { SkinGrid } from './components/SkinGrid';
import { SkinPreview } from './components/SkinPreview';
import { MY_SKINS, SHELVES } from './constants';
import { useStyles } from './styles';
import { useGallery } from './useGallery';

export default function GalleryScreen({ navigation, route }) {
  const styles = useStyles();
  const [box, onLayout] = useBox();
  const keyboardOpen = useKeyboardOpen();
  const gallery = useGallery(navigation, route.params);
  const actions = useSkinActions(navigation);
  const { shelf, previewed } = gallery;
  const isMine = shelf === MY_SKINS;

  const testField = useRef(null);
  const focusTest = route.params?.focusTest;
  useFocusEffect(
    useCallback(() => {
      if (!focusTest) return;
      testField.current.focus();
      navigation.setParams({ focusTest: false });
    }, [focusTest, navigation]),
  );

  return (
    <View style={styles.fill} onLayout={onLayout}>
      <Covered covered={Boolean(previewed)}>
        <View style={box?.wide && styles.wideTop}>
          <TestField ref={testField} style={box?.wide ? styles.wideField : styles.field} />
          <View style={box?.wide && styles.fill}>
            <ChipRow label="Kinds of skin" style={styles.shelves}>
              {SHELVES.map(({ id, name }) => (
                <Chip key={id} label={name} selected={id === shelf} onPress={() => gallery.setShelf(id)} />
              ))}
            </ChipRow>
          </View>
        </View>
        {box && (
          <SkinGrid
            key={shelf}
            width={box.width}
            skins={gallery.skins}
            activeId={gallery.activeId}
            premium={gallery.premium}
            onOpen={gallery.openPreview}
            ListHeaderComponent={<DraftReminder onOpen={() => navigation.navigate('SkinEditor')} />}
            ListEmptyComponent={
              isMine ? (
                <MySkinsEmpty
                  status={gallery.status}
                  premium={gallery.premium}
                  onRetry={gallery.reload}
                  actions={actions}
                />
              ) : null
            }
            ListFooterComponent={
              isMine && gallery.skins.length > 0 ? <MySkinsFooter actions={actions} /> : null
            }
          />
        )}
        {!keyboardOpen && <FloatingButton label="New skin" onPress={() => actions.startFrom()} />}
      </Covered>
      {previewed && box && (
        <SkinPreview
          key={previewed.id}
          skin={previewed}
          storedSkin={gallery.storedSkin}
          box={box}
          worn={previewed.id === gallery.activeId}
          actions={actions}
          onApply={gallery.apply}
          onClose={gallery.closePreview}
        />
      )}
    </View>
  );
}
