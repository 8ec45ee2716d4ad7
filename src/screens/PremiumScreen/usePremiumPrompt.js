import { useNavigation } from '@react-navigation/native';

import { useConfirm } from '../../contexts/ConfirmContext';
import { services } from '../../services';

/** `prompt(message)` offers Premium. `report(result)` shows why a change to snippets was refused, if it was. */
export function usePremiumPrompt() {
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function prompt(message) {
    const question = { title: 'Go Premium', message, confirmLabel: 'See Premium', cancelLabel: 'Not now' };
    if (await confirm(question)) navigation.navigate('Premium');
  }

  function report({ ok, reason, message }) {
    if (reason === 'premium') prompt(message);
    else if (!ok) services.notices.post(message);
    return ok;
  }

  return { prompt, report };
}
