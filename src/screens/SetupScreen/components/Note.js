import { Text, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../contexts/ThemeContext';
import { useStyles } from '../styles';

export function Note({ icon, title, detail }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.line} accessible>
      <Icon name={icon} color={colors.text} style={styles.noteIcon} />
      <View style={styles.words}>
        <Text style={styles.noteTitle}>{title}</Text>
        <Text style={styles.noteDetail}>{detail}</Text>
      </View>
    </View>
  );
}
