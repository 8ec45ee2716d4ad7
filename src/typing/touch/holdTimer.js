const LATE_MS = 30;
const GRACE_MS = 60;

/**
 * Calls `action` once a finger has stayed for `delay`, and returns the way to stop.
 * A timer that fires late was stuck behind other work, and the finger's lift may be stuck right behind it.
 * So it waits a moment more, or a stall would turn a tap into a long press.
 */
export function startHoldTimer(clock, delay, action) {
  const dueAt = clock.now() + delay;
  let timer = clock.setTimeout(() => {
    if (clock.now() - dueAt > LATE_MS) timer = clock.setTimeout(action, GRACE_MS);
    else action();
  }, delay);
  return () => clock.clearTimeout(timer);
}
