import { services } from '..';
import { createLocalShop } from './localShop';

const KEY = 'simulatedStore.receipt';
const { keyValue } = services.storage;

export const shop = createLocalShop(services.storage, () => navigator.onLine);

export const receipts = {
  save: (receipt) => keyValue.setItem(KEY, JSON.stringify(receipt)),
  clear: () => keyValue.removeItem(KEY),
};
