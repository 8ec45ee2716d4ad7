import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { services } from '../../services';
import { billing } from '../../services/billing';
import { OUTCOME_MESSAGES } from './constants';

export function usePurchase() {
  const premium = useStore(services.premium.store, (state) => state.premium);
  const { pending, price } = useStore(billing.store);
  const [busy, setBusy] = useState(null);
  const [outcome, setOutcome] = useState(null);

  useFocusEffect(
    useCallback(() => {
      if (!premium) billing.loadPrice();
    }, [premium]),
  );
  useFocusEffect(useCallback(() => () => setOutcome(null), []));

  const ask = (name, request) => async () => {
    setBusy(name);
    setOutcome(null);
    setOutcome(await request());
    setBusy(null);
  };

  const waiting = pending ? 'pending' : 'free';
  return {
    state: premium ? 'premium' : waiting,
    price,
    busy,
    message: OUTCOME_MESSAGES[outcome],
    buy: ask('buy', billing.buyPremium),
    restore: ask('restore', billing.restore),
  };
}
