import { Text, View } from 'react-native';
import { Button } from '../../../components/Button';
import { GlassCard } from '../../../components/GlassCard';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../contexts/ThemeContext';
import { useStyles } from '../styles';

/** Only the step that comes next shows its instruction and its button. */
export function Step({ number, title, detail, action, done, current, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <GlassCard testID={`setup-step-${number}`}>
      <View style={styles.line} accessible aria-live="polite">
        <View style={[styles.badge, done && styles.doneBadge]}>
          {done ? (
            <Icon name="checkmark" size={20} color={colors.onAccent} />
          ) : (
            <Text style={styles.number}>{number}</Text>
          )}
        </View>
        <Text style={[styles.words, styles.stepTitle]}>{title}</Text>
        <Text style={[styles.state, done && styles.doneState]}>{done ? 'Done' : 'Pending'}</Text>
      </View>
      {current && (
        <>
          <Text style={styles.instruction}>{detail}</Text>
          <Button title={action} onPress={onPress} />
        </>
      )}
    </GlassCard>
  );
}
