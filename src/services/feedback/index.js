export { createFeedback } from './createFeedback';
