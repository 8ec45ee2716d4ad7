import { useNavigation } from '@react-navigation/native';

import { useConfirm } from '../../contexts/ConfirmContext';
import { services } from '../../services';

/** The questions and refusals that snippets and clips share. */
export function usePrompts() {
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function offerPremium(message) {
    const question = { title: 'Go Premium', message, confirmLabel: 'See Premium', cancelLabel: 'Not now' };
    if (await confirm(question)) navigation.navigate('Premium');
  }

  /** Shows why a change to snippets was refused, if it was, and returns whether it was made. */
  function report({ ok, reason, message }) {
    if (reason === 'premium') offerPremium(message);
    else if (!ok) services.notices.post(message);
    return ok;
  }

  const confirmDeletion = (title, message) =>
    confirm({ title, message, confirmLabel: 'Delete', destructive: true });

  return { offerPremium, report, confirmDeletion };
}
