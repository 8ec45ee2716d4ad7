export const MULTI_TAP_MS = 1000;

/** Repeated taps on a 12-key key step through its letters, in front of whichever composer the language has. */
export function createMultiTap(clock) {
  let run = null;
  const isRunning = () => run !== null && clock.now() - run.at <= MULTI_TAP_MS;
  const continues = (key) => isRunning() && run.key === key && key.cycle.length > 1;

  /** The next tap's letter, with the case of the run's first tap. */
  function peek(key, shifted) {
    if (!continues(key)) return { index: 0, shifted };
    return { index: (run.index + 1) % key.cycle.length, shifted: run.shifted, replaces: run.text };
  }

  return {
    isRunning,
    peek,

    record(key, step, text) {
      run = { key, index: step.index, shifted: step.shifted, text, at: clock.now() };
    },

    interrupt() {
      run = null;
    },
  };
}
