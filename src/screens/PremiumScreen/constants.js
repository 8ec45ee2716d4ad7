import { FREE_LIMITS } from '../../services/premium/limits';

export const BENEFITS = [
  { icon: 'images-outline', title: 'All 275 skins', detail: 'Every picture, pattern and RGB glow' },
  { icon: 'color-palette-outline', title: 'Your own skins', detail: 'Save and use your photos and designs' },
  {
    icon: 'infinite-outline',
    title: 'Unlimited snippets and clipboard',
    detail: `Free holds ${FREE_LIMITS.snippets} snippets, ${FREE_LIMITS.clips} copies and ${FREE_LIMITS.pins} pins`,
  },
  {
    icon: 'resize-outline',
    title: 'A layout that fits your hand',
    detail: 'Key height and width, bottom padding, one-handed mode, number and arrow rows, swapped sides',
  },
];

/** What to add to the purchase state after Buy or Restore. The other outcomes change the state itself. */
export const OUTCOME_MESSAGES = {
  unavailable: 'Store unavailable, try later',
  cancelled: 'Purchase canceled. You were not charged.',
  none: 'No purchase was found for this account.',
  purchased: 'The store confirmed your purchase.',
};

export const STATES = {
  premium: { icon: 'checkmark-circle', title: 'Premium is active', detail: 'Thank you for your support.' },
  pending: {
    icon: 'time-outline',
    title: 'Payment pending',
    detail: 'Premium unlocks when the store confirms your payment.',
  },
  free: {
    icon: 'lock-closed-outline',
    title: 'You have the free version',
    detail: 'Free features stay free.',
  },
};
