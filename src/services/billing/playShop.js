import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
} from 'expo-iap';

/** The id of the one-time product in Play Console. */
const PRODUCT_ID = 'premium';

function answerFrom(purchases, otherwise) {
  const ours = purchases.filter(({ productId }) => productId === PRODUCT_ID);
  const purchase = ours.find(({ purchaseState }) => purchaseState === 'purchased');
  if (!purchase) {
    return { status: ours.some(({ purchaseState }) => purchaseState === 'pending') ? 'pending' : otherwise };
  }
  return {
    status: 'purchased',
    token: purchase.purchaseToken,
    acknowledge: purchase.isAcknowledgedAndroid
      ? undefined
      : () => finishTransaction({ purchase, isConsumable: false }),
  };
}

// Play can drop the connection at any time, and connecting again while connected costs nothing.
async function price() {
  await initConnection();
  const [product] = await fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' });
  if (!product?.displayPrice) throw new Error('Google Play does not offer the product');
  return product.displayPrice;
}

async function query() {
  await initConnection();
  return answerFrom(await getAvailablePurchases(), 'none');
}

async function buy() {
  try {
    const purchases = await requestPurchase({ request: { google: { skus: [PRODUCT_ID] } }, type: 'in-app' });
    return answerFrom(purchases, 'cancelled');
  } catch (error) {
    if (error.code === ErrorCode.UserCancelled) return { status: 'cancelled' };
    if (error.code !== ErrorCode.AlreadyOwned) throw error;
    const owned = await query();
    if (owned.status === 'none') throw error;
    return owned;
  }
}

/** A payment that was pending can complete while the companion is open. */
function onPurchase(listener) {
  purchaseUpdatedListener((purchase) => listener(answerFrom([purchase], 'cancelled')));
}

export const playShop = { price, query, buy, onPurchase };
