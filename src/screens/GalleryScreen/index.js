import { View } from 'react-native';

export default function GalleryScreen() {
  return <View />;
}
