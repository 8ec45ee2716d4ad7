import { Platform, StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { Row } from './Row';

/** The whole row is the switch, for thumbs and for screen readers. */
export function SwitchRow({ title, value, onValueChange, ...props }) {
  const { colors } = useTheme();
  const thumb = Platform.select({ web: { activeThumbColor: colors.accent } });
  return (
    <Row
      role="switch"
      aria-label={title}
      aria-checked={value}
      title={title}
      onPress={() => onValueChange(!value)}
      {...props}
    >
      <View style={styles.picture} aria-hidden>
        <Switch
          value={value}
          thumbColor={value ? colors.accent : colors.thumb}
          trackColor={{ false: colors.track, true: `${colors.accent}66` }}
          {...thumb}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
