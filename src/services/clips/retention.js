const HOUR = 60 * 60 * 1000;
const DAY = 24 * HOUR;

/** How long unpinned clips are kept, by the value of the `clipRetention` setting. */
export const RETENTIONS = {
  '1h': { label: '1 hour', duration: HOUR },
  '1d': { label: '1 day', duration: DAY },
  '7d': { label: '7 days', duration: 7 * DAY },
  '30d': { label: '30 days', duration: 30 * DAY },
  forever: { label: 'Forever', duration: null },
};
