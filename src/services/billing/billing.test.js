import { collectNotices, createTestServices } from '../../../test/createTestServices';
import { createMondayClock } from '../../../test/savedText';
import { STORE_TIMEOUT_MS, createBilling } from './createBilling';
import { createLocalShop } from './localShop';

const never = () => new Promise(() => {});
const settle = () => new Promise(setImmediate);

async function setUp(shopOverrides) {
  const clock = createMondayClock();
  const services = await createTestServices({ clock });
  const shop = { ...createLocalShop(services.storage), ...shopOverrides };
  const receipts = { save: jest.fn(async () => {}), clear: jest.fn(async () => {}) };
  return { services, clock, shop, receipts, billing: createBilling(services.storage, { shop, receipts }) };
}

test('a purchase unlocks Premium for good, and its token goes to the receipts alone', async () => {
  const { billing, services, receipts, clock } = await setUp();
  expect(await billing.buyPremium()).toBe('purchased');
  expect(receipts.save).toHaveBeenCalledWith({
    purchaseToken: 'simulated-purchase',
    verifiedAt: clock.now(),
  });

  const { database, keyValue } = services.storage;
  expect([...keyValue.items.values()].join()).not.toContain('simulated-purchase');
  expect((await createTestServices({ database, keyValue })).premium.store.getState().premium).toBe(true);
});

test.each(['cancelled', 'unavailable', 'pending'])('a %s purchase unlocks nothing', async (result) => {
  const { billing, shop } = await setUp();
  await shop.update({ result });
  expect(await billing.buyPremium()).toBe(result);
  expect(billing.isPremium()).toBe(false);
  expect(billing.store.getState().pending).toBe(result === 'pending');
});

test('a pending payment unlocks Premium once the store confirms it', async () => {
  const { billing, shop } = await setUp();
  await shop.update({ result: 'pending' });
  await billing.buyPremium();
  expect(await billing.restore()).toBe('pending');
  await shop.update({ result: 'purchased' });
  expect(await billing.restore()).toBe('purchased');
  expect([billing.isPremium(), billing.store.getState().pending]).toEqual([true, false]);
});

test('restore finds a purchase made elsewhere, and nothing otherwise', async () => {
  const { billing, shop, services } = await setUp();
  expect(await billing.restore()).toBe('none');
  await shop.update({ owned: true });
  expect(await billing.restore()).toBe('purchased');
  expect(billing.isPremium()).toBe(true);
  expect(collectNotices(services)).toEqual([]);
});

test('a refund ends Premium only when the store says so', async () => {
  const { billing, shop, receipts, services } = await setUp();
  await billing.buyPremium();
  await shop.update({ owned: false, result: 'unavailable' });
  expect(await billing.restore()).toBe('unavailable');
  expect(billing.isPremium()).toBe(true);

  await shop.update({ result: 'purchased' });
  expect(await billing.restore()).toBe('none');
  expect(billing.isPremium()).toBe(false);
  expect(receipts.clear).toHaveBeenCalled();
  expect(collectNotices(services)).toEqual([expect.stringContaining('Nothing of yours was deleted')]);
});

test('a store that never answers is unavailable, keeps the entitlement and opens no payment sheet', async () => {
  const { billing, clock, services, shop } = await setUp({ price: never, query: never, buy: jest.fn() });
  await services.premium.setPremium(true);
  const answers = Promise.all([billing.buyPremium(), billing.restore()]);
  await clock.pass(STORE_TIMEOUT_MS);
  expect(await answers).toEqual(['unavailable', 'unavailable']);
  expect(billing.isPremium()).toBe(true);
  expect(shop.buy).not.toHaveBeenCalled();
});

test('the payment sheet may stay open for as long as the user needs', async () => {
  let pay;
  const { billing, clock } = await setUp({ buy: () => new Promise((resolve) => (pay = resolve)) });
  const buying = billing.buyPremium();
  await clock.pass(100 * STORE_TIMEOUT_MS);
  pay({ status: 'purchased', token: 't' });
  expect(await buying).toBe('purchased');
});

test('an answer from before the purchase does not take Premium away', async () => {
  let answer;
  const { billing } = await setUp({ query: () => new Promise((resolve) => (answer = resolve)) });
  const refreshing = billing.restore();
  await settle();
  await billing.buyPremium();
  answer({ status: 'none' });
  await refreshing;
  expect(billing.isPremium()).toBe(true);
});

test('a keystore that fails does not cost the user what they paid for', async () => {
  const { billing, receipts, services } = await setUp();
  receipts.save.mockRejectedValue(new Error('Could not encrypt the value'));
  expect(await billing.buyPremium()).toBe('purchased');
  expect(billing.isPremium()).toBe(true);
  expect(collectNotices(services)).toEqual([expect.stringContaining('purchase record')]);
});
