import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationHost } from './ConfirmationHost';
import { CrashBoundary } from './CrashBoundary';
import { FailureScreen } from './FailureScreen';
import { SystemBars } from './SystemBars';
import { useStartup } from './useStartup';
import { TripAlertHost } from '../features/trip/TripAlertHost';
import { useAccountRefresh } from '../hooks/useAccountRefresh';
import { useCatalogSync } from '../hooks/useCatalogSync';
import { useClockUpdates } from '../hooks/useClockUpdates';
import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { useTripSync } from '../hooks/useTripSync';
import { NavigationProvider } from '../navigation/NavigationProvider';
import { RootNavigator } from '../navigation/RootNavigator';
import { usePreferencesStore } from '../store/preferencesStore';
import { ThemeProvider } from '../theme/ThemeContext';
import { SheetProvider } from '../ui/SheetProvider';
import { ToastHost } from '../ui/ToastHost';

/** The native splash screen covers the `loading` status. */
export function AppRoot(): ReactElement {
  const { status, retry } = useStartup();
  const appearance = usePreferencesStore((state) => state.appearance);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider appearance={appearance}>
          <SystemBars />
          <CrashBoundary>
            {status === 'failed' && <FailureScreen kind="bootFailure" onRetry={retry} />}
            {status === 'ready' && <AppContent />}
          </CrashBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactElement {
  useAccountRefresh();
  useClockUpdates();
  useCatalogSync();
  useEntitlementSync();
  useTripSync();
  return (
    <NavigationProvider>
      <SheetProvider>
        <RootNavigator />
      </SheetProvider>
      <TripAlertHost />
      <ConfirmationHost />
      <ToastHost />
    </NavigationProvider>
  );
}
