import { useIsFocused } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useBox } from '../../hooks/useBox';
import { KeyboardPreview } from '../../keyboard/KeyboardPreview';
import { Options } from './components/Options';
import { SaveButton } from './components/SaveButton';
import { MIN_OPTIONS_HEIGHT, PREVIEW_SHARE } from './constants';
import { useStyles } from './styles';
import { useEditor } from './useEditor';

const previewHeight = ({ wide, height }) =>
  wide ? height : Math.max(1, Math.min(height * PREVIEW_SHARE, height - MIN_OPTIONS_HEIGHT));

export default function SkinEditorScreen({ navigation }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const focused = useIsFocused();
  const [box, onLayout] = useBox();
  const editor = useEditor(navigation);
  const { skin, busy } = editor;
  const hasDraft = Boolean(skin);

  const save = useEffectEvent(editor.save);
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <SaveButton busy={busy === 'save'} disabled={!hasDraft || Boolean(busy)} onPress={() => save()} />
      ),
    });
  }, [navigation, busy, hasDraft]);

  return (
    <View style={[styles.fill, box?.wide && styles.sideBySide]} onLayout={onLayout}>
      {box && hasDraft ? (
        <>
          <View style={box.wide ? styles.sideStage : styles.stage}>
            <KeyboardPreview skin={editor.shown} active={focused} maxHeight={previewHeight(box)} />
          </View>
          <Options editor={editor} />
        </>
      ) : (
        <ActivityIndicator style={styles.fill} color={colors.accent} animating={focused} />
      )}
    </View>
  );
}
