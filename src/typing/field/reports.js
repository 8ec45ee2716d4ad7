// An app that has said nothing for this long after an edit has no more to say about it.
const QUIET_MS = 1000;
const MOST_AWAITED = 128;

/**
 * Tells the app's reports of our own edits from everything else. Reports come late and skip steps,
 * so each edit's outcome is queued, and a report accounts for all outcomes up to the one that it matches.
 */
export function createReportQueue(clock) {
  let awaited = [];
  let lastEditAt = -Infinity;
  let doubtful = false;
  const isQuiet = () => clock.now() - lastEditAt > QUIET_MS;

  return {
    expect({ start, end, composing }) {
      if (isQuiet()) {
        awaited = [];
        doubtful = false;
      }
      lastEditAt = clock.now();
      awaited.push({ start, end, composing: composing !== '' });
      if (awaited.length > MOST_AWAITED) awaited.shift();
    },

    /** The outcome that a report confirms, or null when something else moved the cursor. */
    match({ start, end }) {
      const index = isQuiet() ? -1 : awaited.findIndex((one) => one.start === start && one.end === end);
      const outcome = awaited[index] ?? null;
      awaited = outcome ? awaited.slice(index + 1) : [];
      // A surprise in the middle of typing may be older than edits that have left since.
      if (!outcome) doubtful = !isQuiet();
      return outcome;
    },

    trustsPosition: () => !doubtful || isQuiet(),
  };
}
