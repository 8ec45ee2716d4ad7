import { startHoldTimer } from './holdTimer';

const REPEAT_DELAY_MS = 400;
const FIRST_INTERVAL_MS = 80;
const SHORTEST_INTERVAL_MS = 25;
const SPEED_UP = 0.94;

/** After a pause, calls `action` again and again, faster and faster. Returns the way to stop. */
export function startRepeat(clock, action) {
  let interval = FIRST_INTERVAL_MS;
  let stop = startHoldTimer(clock, REPEAT_DELAY_MS, repeat);

  function repeat() {
    // Scheduled first, so that the action itself may stop the repeat.
    stop = startHoldTimer(clock, interval, repeat);
    interval = Math.max(SHORTEST_INTERVAL_MS, interval * SPEED_UP);
    action();
  }

  return () => stop();
}
