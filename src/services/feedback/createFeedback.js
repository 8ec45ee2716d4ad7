import { Asset } from 'expo-asset';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

// expo-haptics has three distinct strengths, all long. Levels 1 and 2 are the system's short ticks.
const IMPACTS = { 3: ImpactFeedbackStyle.Light, 4: ImpactFeedbackStyle.Medium, 5: ImpactFeedbackStyle.Heavy };

// About 6 dB a level, which the ear hears as even steps.
const VOLUMES = [0, 0.06, 0.12, 0.25, 0.5, 1];

const SOUND_FILES = {
  click: () => require('../../../assets/sounds/click.wav'),
  typewriter: () => require('../../../assets/sounds/typewriter.wav'),
  pop: () => require('../../../assets/sounds/pop.wav'),
  wood: () => require('../../../assets/sounds/wood.wav'),
  chime: () => require('../../../assets/sounds/chime.wav'),
  thock: () => require('../../../assets/sounds/thock.wav'),
};

/** Vibration and sound for a key press. Level 0 is off. Neither can fail a keystroke. */
export function createFeedback({ host, notices }) {
  const loads = new Map();

  async function load(name) {
    try {
      const { localUri } = await Asset.fromModule(SOUND_FILES[name]()).downloadAsync();
      await host.loadSound(name, localUri);
      return true;
    } catch {
      notices?.post('The key sound could not be loaded.');
      return false;
    }
  }

  function vibrate(level) {
    // A device without a vibrator rejects, and there is nothing to do about it.
    if (level in IMPACTS) impactAsync(IMPACTS[level]).catch(() => {});
    else if (level > 0) host.tick(level);
  }

  async function playSound(name, level) {
    if (!VOLUMES[level] || !(name in SOUND_FILES)) return;
    if (!loads.has(name)) loads.set(name, load(name));
    if (await loads.get(name)) host.playSound(name, VOLUMES[level]);
  }

  return { vibrate, playSound };
}
