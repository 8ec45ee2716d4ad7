import { Text, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../contexts/ThemeContext';
import { useStyles } from '../styles';

/** An icon beside a title and its detail. `children` stand at the end of the line. */
export function Point({ icon, title, detail, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <Icon name={icon} color={colors.text} />
      <View style={styles.words}>
        <Text style={styles.title}>{title}</Text>
        <Text style={styles.detail}>{detail}</Text>
      </View>
      {children}
    </View>
  );
}
