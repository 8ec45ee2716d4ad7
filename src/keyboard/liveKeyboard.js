import { host } from '../../modules/keyboard-host';
import { services } from '../services';
import { skins } from '../services/skins';
import { systemClock } from '../typing/clock';
import { createKeyboard } from '../typing/createKeyboard';
import { playKeyFeedback } from './keyFeedback';

/** The engine that types into other apps. It outlives every render, so a failed view loses no state. */
export const keyboard = createKeyboard({
  host,
  services,
  clock: systemClock,
  feedback: () => playKeyFeedback(skins.store.getState().active),
});
