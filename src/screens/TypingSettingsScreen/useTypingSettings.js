import { useStore } from 'zustand';
import { useConfirm } from '../../contexts/ConfirmContext';
import { playKeyFeedback } from '../../keyboard/keyFeedback';
import { services } from '../../services';
import { describeFailure } from '../../services/database/failures';
import { RANGES } from '../../services/settings';
import { skins } from '../../services/skins';
import { LANGUAGES } from '../../typing/languages';
import { FORGET_QUESTION } from './constants';

export function useTypingSettings() {
  const confirm = useConfirm();
  const stored = useStore(services.settings.store);
  const premium = useStore(services.premium.store, (state) => state.premium);
  const enabled = useStore(services.languages.store, (state) => state.enabled);
  const settings = services.premium.effectiveSettings(stored);
  const setter = (name) => (value) => services.settings.update({ [name]: value });

  // Sliders save when the finger lifts: the keyboard's size would otherwise move them under it.
  const slider = (name) => ({ value: settings[name], onCommit: setter(name), ...RANGES[name] });

  const feedbackSlider = (name) => ({
    ...slider(name),
    onValueChange: (level) =>
      playKeyFeedback(skins.store.getState().active, { vibration: 0, sound: 0, [name]: level }),
  });

  async function forgetLearnedWords() {
    if (!(await confirm(FORGET_QUESTION))) return;
    try {
      await services.learnedWords.clear();
      services.notices.post('Learned words are forgotten.');
    } catch (error) {
      services.notices.post(describeFailure('forget the learned words', error));
    }
  }

  return {
    settings,
    premium,
    languageNames: enabled.map(({ code }) => LANGUAGES[code].name).join(', '),
    bind: (name) => ({ value: settings[name], onValueChange: setter(name) }),
    slider,
    feedbackSlider,
    forgetLearnedWords,
  };
}
