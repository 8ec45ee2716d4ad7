import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Failure } from './src/components/Failure';
import { ConfirmProvider } from './src/contexts/ConfirmContext';
import { SetupProvider } from './src/contexts/SetupContext';
import { ThemeProvider } from './src/contexts/ThemeContext';
import { AppWindow } from './src/navigation/AppWindow';
import { Navigation } from './src/navigation/Navigation';
import { StorageGate } from './src/navigation/StorageGate';
import { usePurchaseRefresh } from './src/services/billing/usePurchaseRefresh';

export default function App() {
  usePurchaseRefresh();
  return (
    <ThemeProvider>
      <ErrorBoundary FallbackComponent={Failure}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StorageGate>
              <AppWindow>
                <ConfirmProvider>
                  <SetupProvider>
                    <Navigation />
                  </SetupProvider>
                </ConfirmProvider>
              </AppWindow>
            </StorageGate>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
