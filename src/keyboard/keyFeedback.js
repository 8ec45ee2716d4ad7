import { host } from '../../modules/keyboard-host';
import { services } from '../services';
import { createFeedback } from '../services/feedback';

const feedback = createFeedback({ host, notices: services.notices });

/** One touch-down's vibration and sound: the skin picks the sound, and the settings the strength. */
export function playKeyFeedback(skin, { vibration, sound } = services.settings.store.getState()) {
  feedback.vibrate(vibration);
  feedback.playSound(skin.sound, sound);
}
