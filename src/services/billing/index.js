import { services } from '..';
import { createBilling } from './createBilling';
import { receipts, shop } from './platform';

/** For the companion only: buying needs an Activity. The keyboard reads `services.premium`. */
export const billing = createBilling(services.storage, { shop, receipts });
