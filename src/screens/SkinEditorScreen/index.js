import { View } from 'react-native';

export default function SkinEditorScreen() {
  return <View />;
}
