import { StyleSheet, View } from 'react-native';

/** Takes its content away from screen readers while a dialog or menu lies over it. */
export function Covered({ covered, children }) {
  return (
    <View style={styles.fill} aria-hidden={covered}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
