import { createContext, useCallback, useContext, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Covered } from '../components/Covered';

const ConfirmContext = createContext(null);

export function ConfirmProvider({ children }) {
  const [questions, setQuestions] = useState([]);
  const confirm = useCallback((question) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setQuestions((waiting) => [...waiting, { question, resolve }]));
  }, []);

  const [current] = questions;
  const answer = (agreed) => {
    current.resolve(agreed);
    setQuestions((waiting) => waiting.filter((entry) => entry !== current));
  };

  return (
    <ConfirmContext value={confirm}>
      <Covered covered={Boolean(current)}>{children}</Covered>
      {current && <ConfirmDialog {...current.question} onAnswer={answer} />}
    </ConfirmContext>
  );
}

/** `await confirm({ title, message, confirmLabel, cancelLabel, destructive })` is true when the user agrees. */
export const useConfirm = () => useContext(ConfirmContext);
