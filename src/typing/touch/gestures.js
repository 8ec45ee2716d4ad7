// The distances, in dp, that tell a deliberate movement from the drift of a lifting finger.
import { overshoot } from '../layouts/hitTest';

export const SLIDE_START = 24;
export const SLIDE_STEP = 12;
export const FLICK_DISTANCE = 20;
export const CHOICE_SLACK = 10;
const DRIFT_SHARE = 0.35;

export function hasLeftKey({ cell }, x, y) {
  const beyond = overshoot(cell, x, y);
  return beyond.x > DRIFT_SHARE * Math.min(cell.width, cell.height) || beyond.y > DRIFT_SHARE * cell.height;
}

export function flickDirection(dx, dy) {
  if (Math.hypot(dx, dy) < FLICK_DISTANCE) return null;
  if (Math.abs(dx) > Math.abs(dy)) return dx < 0 ? 'left' : 'right';
  return dy < 0 ? 'up' : 'down';
}

export const startsSlide = (dx, dy) => Math.abs(dx) >= SLIDE_START && Math.abs(dx) > Math.abs(dy);
