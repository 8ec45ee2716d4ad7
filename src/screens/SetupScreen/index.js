import { Button } from '../../components/Button';
import { GlassCard } from '../../components/GlassCard';
import { GradientScreen } from '../../components/GradientScreen';
import { TestField } from '../../components/TestField';
import { Note } from './components/Note';
import { Step } from './components/Step';
import { NOTES } from './constants';
import { useSetup } from './useSetup';

export default function SetupScreen({ navigation }) {
  const { done, steps, openSkins } = useSetup(navigation);
  return (
    <GradientScreen
      title={done ? 'You’re all set' : 'Two steps to start typing'}
      subtitle={done ? 'Coral Keyboard now opens in every app.' : 'Then Coral Keyboard opens in every app.'}
    >
      {steps.map((step, index) => (
        <Step key={step.title} number={index + 1} {...step} />
      ))}
      {done && <Button title="Choose a skin" icon="color-palette" onPress={openSkins} />}
      <GlassCard>
        {NOTES.map((note) => (
          <Note key={note.title} {...note} />
        ))}
      </GlassCard>
      <TestField />
    </GradientScreen>
  );
}
