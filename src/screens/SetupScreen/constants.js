export const ENABLE_STEP = {
  title: 'Enable the keyboard',
  detail: 'Switch on Coral Keyboard, then come back.',
  action: 'Open input settings',
};

export const SELECT_STEP = {
  title: 'Select the keyboard',
  detail: 'Pick Coral Keyboard as your input method.',
  action: 'Choose input method',
};

export const NOTES = [
  {
    icon: 'key-outline',
    title: 'Leave the system keyboard enabled',
    detail: 'You need it to unlock your phone after a restart.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'What you type stays on this phone',
    detail: 'Android warns about every new keyboard. This one sends nothing anywhere.',
  },
];
