export const revealFocus = () => document.activeElement.scrollIntoView({ block: 'nearest' });
