import { Platform, Text, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useStyles } from '../styles';

// Skia's video player needs Android 9: see src/skins/drawing/video.js.
const isAndroid8 = () => Platform.OS === 'android' && Platform.Version < 28;

const WORDS = {
  photo: { noun: 'photo', icon: 'image-outline', note: 'The middle of the photo fills the keyboard.' },
  video: { noun: 'video or GIF', icon: 'film-outline', note: 'It plays in a loop, without sound.' },
};

export function MediaOptions({ type, value, missing, busy, onPick }) {
  const styles = useStyles();
  const { noun, icon, note } = WORDS[type];
  return (
    <View style={styles.inset}>
      {missing && (
        <Text style={styles.warning} role="alert">
          The {type} is missing, so the skin shows a solid color.
        </Text>
      )}
      {type === 'video' && isAndroid8() && (
        <Text style={styles.warning}>Android 8 plays GIFs only. A video shows as a solid color.</Text>
      )}
      <Button
        variant="secondary"
        icon={icon}
        title={`Choose ${value ? 'another' : 'a'} ${noun}`}
        busy={busy}
        onPress={onPick}
      />
      <Text style={styles.note}>{note} It stays on this device unless you export the skin.</Text>
    </View>
  );
}
