// An app that has said nothing for this long after an edit has no more to say about it.
const QUIET_MS = 1000;
const MOST_AWAITED = 128;
// Nobody gets from the text back to the keys sooner than this, so a quicker report is always in time.
const REACH_ACROSS_MS = 150;

/**
 * Tells the app's reports of our own edits from everything else. Reports come late and skip steps,
 * so each edit's outcome is queued, and a report accounts for all outcomes up to the one that it matches.
 */
export function createReportQueue(clock) {
  let awaited = [];
  let lastEditAt = -Infinity;
  let doubtful = false;
  let prompt = false;
  const isQuiet = () => clock.now() - lastEditAt > QUIET_MS;

  return {
    expect({ start, end, composing }) {
      if (isQuiet()) {
        awaited = [];
        doubtful = false;
      }
      lastEditAt = clock.now();
      awaited.push({ start, end, composing: composing !== '', at: lastEditAt });
      if (awaited.length > MOST_AWAITED) awaited.shift();
    },

    /** The outcome that a report confirms, or null when something else moved the cursor. */
    match({ start, end }) {
      const index = isQuiet() ? -1 : awaited.findIndex((one) => one.start === start && one.end === end);
      const outcome = awaited[index] ?? null;
      if (outcome) prompt = !doubtful && clock.now() - outcome.at < REACH_ACROSS_MS;
      // A surprise may be older than edits that are still unreported.
      else doubtful = !isQuiet() && (doubtful || awaited.length > 0);
      awaited = outcome ? awaited.slice(index + 1) : [];
      return outcome;
    },

    trustsPosition: () => !doubtful || isQuiet(),

    /** Whether the user has had time to touch the text, in an app that may not have said so yet. */
    mayLagBehind: () => !prompt && clock.now() - lastEditAt >= REACH_ACROSS_MS,
  };
}
