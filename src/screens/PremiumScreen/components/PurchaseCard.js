import { Text, View } from 'react-native';

import { Button } from '../../../components/Button';
import { GlassCard } from '../../../components/GlassCard';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../contexts/ThemeContext';
import { STATES } from '../constants';
import { useStyles } from '../styles';
import { usePurchase } from '../usePurchase';
import { Point } from './Point';

export function PurchaseCard() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { state, price, busy, message, buy, restore } = usePurchase();
  const forSale = state === 'free';

  return (
    <GlassCard>
      <Point {...STATES[state]}>{forSale && price ? <Text style={styles.price}>{price}</Text> : null}</Point>
      {message ? (
        <View style={styles.line} role="alert" aria-live="polite">
          <Icon name="information-circle" color={colors.text} />
          <Text style={styles.message}>{message}</Text>
        </View>
      ) : null}
      <View style={styles.actions}>
        {forSale && (
          <Button
            title="Buy Premium"
            busy={busy === 'buy'}
            disabled={busy === 'restore'}
            style={styles.action}
            onPress={buy}
          />
        )}
        <Button
          title="Restore"
          variant="secondary"
          busy={busy === 'restore'}
          disabled={busy === 'buy'}
          style={!forSale && styles.action}
          onPress={restore}
        />
      </View>
    </GlassCard>
  );
}
