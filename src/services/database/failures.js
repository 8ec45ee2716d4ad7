const PROBLEMS = {
  failed:
    'Saved data could not be opened. Typing still works and nothing was erased, but changes are not saved.',
  newer: 'Your saved data is from a newer release. Update the app to use it. Typing still works.',
  otherTab: 'Coral Keyboard is open in another tab. Close that tab, then reload this one.',
};

// expo-sqlite and async-storage pass on SQLite's wording, and no code that is the same on every platform.
const CAUSES = [
  [/disk is full|no space left|quota/i, 'Storage is full: free some space and try again.'],
  [/malformed|not a database/i, 'The saved data is damaged.'],
];

/** The error of every call on a database that did not open. `status` is a key of PROBLEMS. */
export function unavailable(status, cause) {
  return Object.assign(new Error(PROBLEMS[status], { cause }), { status });
}

/** A sentence for the user. It never quotes the error, which could hold their text. */
export function describeFailure(action, error) {
  const reason =
    PROBLEMS[error.status] ?? CAUSES.find(([pattern]) => pattern.test(error.message))?.[1] ?? 'Try again.';
  return `Could not ${action}. ${reason}`;
}
