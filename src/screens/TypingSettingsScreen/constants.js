export const formatLevel = (level) => (level === 0 ? 'Off' : String(level));
export const formatPercent = (percent) => `${percent}%`;
export const formatDp = (dp) => (dp === 0 ? 'None' : `${dp} dp`);

export const HANDS = [
  { value: 'off', label: 'Off' },
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
];

export const FORGET_QUESTION = {
  title: 'Forget learned words?',
  message:
    'The keyboard forgets every word it learned from you, in every language. Dictionary words that you removed come back.',
  confirmLabel: 'Forget',
  destructive: true,
};
