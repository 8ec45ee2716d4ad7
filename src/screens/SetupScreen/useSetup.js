import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { host } from '../../../modules/keyboard-host';
import { useSetupStatus } from '../../contexts/SetupContext';
import { services } from '../../services';
import { ENABLE_STEP, SELECT_STEP } from './constants';

async function openInputSettings() {
  try {
    await host.openInputSettings();
  } catch {
    services.notices.post(
      'Could not open the input settings. Look for “On-screen keyboard” in your phone’s settings.',
    );
  }
}

export function useSetup(navigation) {
  const { enabled, selected, done } = useSetupStatus();
  const focused = useIsFocused();
  const wasDone = useRef(done);

  useEffect(() => {
    const justFinished = done && !wasDone.current;
    wasDone.current = done;
    if (!justFinished) return;
    services.settings.update({ setupDone: true });
    // A reset, so that Back does not return to the guide.
    if (focused) navigation.reset({ routes: [{ name: 'Gallery', params: { focusTest: true } }] });
  }, [done, focused, navigation]);

  return {
    done,
    steps: [
      { ...ENABLE_STEP, done: enabled, current: !enabled, onPress: openInputSettings },
      { ...SELECT_STEP, done: selected, current: enabled && !selected, onPress: () => host.showPicker() },
    ],
    openSkins: () => navigation.navigate('Gallery'),
  };
}
