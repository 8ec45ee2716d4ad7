import { StyleSheet, View } from 'react-native';
import { services } from '../services';
import { usePalette } from './contexts';
import { ToolButton } from './toolbar/ToolButton';

/** Fills the side that one-handed mode leaves free, with buttons to change hands and to leave the mode. */
export function OneHandedControls({ geometry: { oneHanded, keyArea, width } }) {
  const palette = usePalette();
  const otherSide = oneHanded === 'left' ? 'right' : 'left';
  const gutter =
    oneHanded === 'left'
      ? { right: 0, width: width - keyArea.x - keyArea.width }
      : { left: 0, width: keyArea.x };
  const disc = [styles.disc, { backgroundColor: palette.ground }];

  return (
    <View style={[styles.controls, gutter, { height: keyArea.height }]}>
      <View style={disc}>
        <ToolButton
          icon="expand-outline"
          label="Full-width keyboard"
          onPress={() => services.settings.update({ oneHanded: 'off' })}
        />
      </View>
      <View style={disc}>
        <ToolButton
          icon={otherSide === 'left' ? 'chevron-back' : 'chevron-forward'}
          label={`Move the keyboard to the ${otherSide}`}
          onPress={() => services.settings.update({ oneHanded: otherSide })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: 0, alignItems: 'center', justifyContent: 'space-evenly' },
  disc: { height: 44, borderRadius: 22 },
});
