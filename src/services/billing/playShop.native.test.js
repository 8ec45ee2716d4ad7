import { createNotices } from '../notices';
import { createPremium } from '../premium';
import { systemClock } from '../../typing/clock';
import { createBilling } from './createBilling';
import { receipts, shop } from './platform';
import { playShop } from './playShop';

// expo-iap's own JavaScript runs here. Only its Kotlin module is replaced, by answers shaped after its source.
jest.mock('expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  get default() {
    return mockPlay;
  },
  getNativeModule: () => mockPlay,
}));
jest.mock('expo-secure-store', () => ({
  setItemAsync: async (key, value) => mockKeystore.set(key, value),
  deleteItemAsync: async (key) => mockKeystore.delete(key),
}));

let mockPlay;
let mockKeystore;
let billing;

const purchase = (fields) => ({
  id: 'GPA.1',
  productId: 'premium',
  purchaseToken: 'token-1',
  purchaseState: 'purchased',
  isAcknowledgedAndroid: false,
  isAutoRenewing: false,
  quantity: 1,
  store: 'google',
  transactionDate: 1,
  ...fields,
});
const refusal = (code) => Object.assign(new Error(code), { code });

beforeEach(() => {
  mockKeystore = new Map();
  mockPlay = {
    addListener: jest.fn(),
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => [{ id: 'premium', platform: 'android', displayPrice: '4,99 €' }]),
    getAvailableItems: jest.fn(async () => []),
    requestPurchase: jest.fn(async () => [purchase()]),
    acknowledgePurchaseAndroid: jest.fn(async () => ({ responseCode: 0 })),
  };
  const keyValue = { multiGet: async (keys) => keys.map((key) => [key, null]), setItem: async () => {} };
  const notices = createNotices();
  const premium = createPremium({ keyValue, notices });
  billing = createBilling({ clock: systemClock, notices, premium }, { shop, receipts });
});

test('Android buys from Google Play, keeps the token in the keystore, and acknowledges', async () => {
  expect(shop).toBe(playShop);
  expect(await billing.buyPremium()).toBe('purchased');
  expect(mockPlay.requestPurchase).toHaveBeenCalledWith(
    expect.objectContaining({ type: 'in-app', skus: ['premium'] }),
  );
  expect(mockPlay.acknowledgePurchaseAndroid).toHaveBeenCalledWith('token-1');
  expect(JSON.parse(mockKeystore.get('premium.receipt')).purchaseToken).toBe('token-1');
  expect(billing.store.getState().price).toBe('4,99 €');
});

test('a pending payment is neither granted nor acknowledged until Play reports it paid', async () => {
  mockPlay.requestPurchase.mockResolvedValue([purchase({ purchaseState: 'pending' })]);
  expect(await billing.buyPremium()).toBe('pending');
  expect(billing.isPremium()).toBe(false);
  expect(mockPlay.acknowledgePurchaseAndroid).not.toHaveBeenCalled();

  const [[event, emit]] = mockPlay.addListener.mock.calls;
  expect(event).toBe('purchase-updated');
  emit(purchase());
  expect(billing.isPremium()).toBe(true);
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['billing-unavailable', 'unavailable'],
  ['network-error', 'unavailable'],
  ['already-owned', 'unavailable'],
])('the refusal %s gives %s', async (code, status) => {
  mockPlay.requestPurchase.mockRejectedValue(refusal(code));
  expect(await billing.buyPremium()).toBe(status);
  expect(billing.isPremium()).toBe(false);
});

test('buying what is already owned restores it', async () => {
  mockPlay.requestPurchase.mockRejectedValue(refusal('already-owned'));
  mockPlay.getAvailableItems.mockResolvedValue([purchase({ isAcknowledgedAndroid: true })]);
  expect(await billing.buyPremium()).toBe('purchased');
  expect(mockPlay.acknowledgePurchaseAndroid).not.toHaveBeenCalled();
});

test('a product that Play does not offer opens no payment sheet', async () => {
  mockPlay.fetchProducts.mockResolvedValue([]);
  expect(await billing.buyPremium()).toBe('unavailable');
  expect(mockPlay.requestPurchase).not.toHaveBeenCalled();
});

test('an acknowledgement that failed is tried again by the next query', async () => {
  mockPlay.acknowledgePurchaseAndroid.mockRejectedValueOnce(refusal('service-error'));
  mockPlay.getAvailableItems.mockResolvedValue([purchase()]);
  await billing.buyPremium();
  await billing.restore();
  expect(mockPlay.acknowledgePurchaseAndroid).toHaveBeenCalledTimes(2);
});

test('a failed query keeps Premium, and one that omits the product ends it', async () => {
  await billing.buyPremium();
  mockPlay.getAvailableItems.mockRejectedValueOnce(refusal('service-error'));
  expect([await billing.restore(), billing.isPremium()]).toEqual(['unavailable', true]);

  mockPlay.getAvailableItems.mockResolvedValue([purchase({ productId: 'other' })]);
  expect([await billing.restore(), billing.isPremium()]).toEqual(['none', false]);
  expect(mockKeystore.size).toBe(0);
});
