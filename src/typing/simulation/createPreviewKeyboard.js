import { createStore } from 'zustand/vanilla';
import { EditorAction, ImeOptions, InputType } from '../../../modules/keyboard-host/constants';
import { systemClock } from '../clock';
import { createKeyboard } from '../createKeyboard';
import { SAMPLE_REQUEST } from '../layouts/sampleGeometry';
import { createSimulatedHost } from './simulatedHost';

const PRIVATE_FIELD = {
  inputType: InputType.CLASS_TEXT | InputType.TEXT_FLAG_CAP_SENTENCES | InputType.TEXT_FLAG_MULTI_LINE,
  imeOptions: EditorAction.NONE | ImeOptions.FLAG_NO_PERSONALIZED_LEARNING,
};

/** The real engine on a field of its own, which learns nothing, for trying a skin. */
export function createPreviewKeyboard({ services, feedback, environment }) {
  const text = createStore(() => ({ text: '' }));
  const { host, simulation } = createSimulatedHost({
    clock: systemClock,
    environment: { ...SAMPLE_REQUEST.environment, shown: true, locked: false, ...environment },
    onText: (state) => text.setState({ text: state.text }),
  });
  simulation.focus(PRIVATE_FIELD);
  const keyboard = createKeyboard({ host, clock: systemClock, services, feedback });
  return { keyboard, text, dispose: keyboard.dispose, setEnvironment: simulation.setEnvironment };
}
