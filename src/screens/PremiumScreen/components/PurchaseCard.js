import { Text, View } from 'react-native';

import { Button } from '../../../components/Button';
import { GlassCard } from '../../../components/GlassCard';
import { STATES } from '../constants';
import { useStyles } from '../styles';
import { usePurchase } from '../usePurchase';
import { Point } from './Point';

export function PurchaseCard() {
  const styles = useStyles();
  const { state, price, busy, message, buy, restore } = usePurchase();
  const forSale = state === 'free';

  return (
    <GlassCard>
      <Point {...STATES[state]}>{forSale && price ? <Text style={styles.price}>{price}</Text> : null}</Point>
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
      {message ? (
        <Text style={styles.message} role="alert" aria-live="polite">
          {message}
        </Text>
      ) : null}
    </GlassCard>
  );
}
