import { createStore } from 'zustand/vanilla';

import { describeFailure } from '../database/failures';

export const STORE_TIMEOUT_MS = 12000;
const UNAVAILABLE = { status: 'unavailable' };

/**
 * The app's `Billing` interface. `buyPremium` resolves to 'purchased', 'pending', 'cancelled' or
 * 'unavailable', and `restore` to the same with 'none' for 'cancelled'. Neither rejects.
 *
 * @param shop Google Play or the local stand-in: `price()`, `buy()`, `query()`, `onPurchase(fn)`. Answers
 *   are `{ status, token?, acknowledge? }`, and a call rejects when the store cannot answer.
 * @param receipts keeps the purchase token: `save(receipt)`, `clear()`
 */
export function createBilling({ clock, notices, premium }, { shop, receipts }) {
  const store = createStore(() => ({ pending: false, price: null }));
  const isPremium = () => premium.store.getState().premium;
  let grants = 0;

  function inTime(promise) {
    let timer;
    const tooSlow = new Promise((_, reject) => {
      timer = clock.setTimeout(() => reject(new Error('The store did not answer')), STORE_TIMEOUT_MS);
    });
    return Promise.race([promise, tooSlow]).finally(() => clock.clearTimeout(timer));
  }

  const keepReceipt = (writing) =>
    writing.catch((error) => notices.post(describeFailure('update the purchase record', error)));

  async function grant({ token, acknowledge }) {
    grants += 1;
    await premium.setPremium(true);
    await keepReceipt(receipts.save({ purchaseToken: token, verifiedAt: clock.now() }));
    // Play lists the purchase as unacknowledged until this succeeds, so the next query tries again.
    acknowledge?.().catch(() => {});
  }

  async function revoke() {
    notices.post('The store no longer lists Premium for this account. Nothing of yours was deleted.');
    await premium.setPremium(false);
    await keepReceipt(receipts.clear());
  }

  async function accept(answer) {
    const { status } = answer;
    if (status === 'purchased') await grant(answer);
    if (status !== 'unavailable' && status !== 'cancelled') store.setState({ pending: status === 'pending' });
    return status;
  }

  async function loadPrice() {
    const price = await inTime(shop.price()).catch(() => null);
    if (price !== null) store.setState({ price });
    return price;
  }

  async function buyPremium() {
    // The price proves that the store is there. The payment sheet that follows takes as long as the user does.
    if ((await loadPrice()) === null) return UNAVAILABLE.status;
    return accept(await shop.buy().catch(() => UNAVAILABLE));
  }

  async function restore() {
    await premium.ready;
    const grantsBefore = grants;
    const answer = await inTime(shop.query()).catch(() => UNAVAILABLE);
    // Coming back from the payment sheet starts a query, whose answer can be older than the purchase.
    if (grants !== grantsBefore) return 'purchased';
    if (answer.status === 'none' && isPremium()) await revoke();
    return accept(answer);
  }

  shop.onPurchase(accept);

  return { store, buyPremium, restore, isPremium, loadPrice };
}
