import { useEffect } from 'react';

import { host } from '../../../modules/keyboard-host';
import { billing } from '.';

/** Asks the store whenever the companion comes forward, which is how refunds and late payments arrive. */
export function usePurchaseRefresh() {
  useEffect(() => {
    billing.restore();
    const subscription = host.addListener('companion', ({ foreground }) => {
      if (foreground) billing.restore();
    });
    return () => subscription.remove();
  }, []);
}
