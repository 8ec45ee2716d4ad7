import * as SecureStore from 'expo-secure-store';

export { playShop as shop } from './playShop';

const KEY = 'premium.receipt';

export const receipts = {
  save: (receipt) => SecureStore.setItemAsync(KEY, JSON.stringify(receipt)),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
