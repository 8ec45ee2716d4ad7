import { useTheme } from '../contexts/ThemeContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** What an error boundary shows in place of a screen. */
export function Failure({ resetErrorBoundary }) {
  const { colors } = useTheme();
  return (
    <EmptyState
      icon="warning-outline"
      title="This screen stopped working"
      message="Everything you saved is still here, and the keyboard still types."
      style={{ backgroundColor: colors.background }}
    >
      <Button title="Try again" onPress={() => resetErrorBoundary()} />
    </EmptyState>
  );
}
