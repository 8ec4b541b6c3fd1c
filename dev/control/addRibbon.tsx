import { useState, type ComponentType, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { ControlClient } from './controlClient';
import { ControlPage } from './ControlPage';
import { Ribbon } from './Ribbon';
import { refreshAccount } from '../../src/store/accountStore';
import { refreshConditions, useRefreshStore } from '../../src/store/conditionsStore';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { refreshTrip, selectHasActiveTrip, useTripStore } from '../../src/store/tripStore';
import { ThemeProvider } from '../../src/theme/ThemeContext';
import { SystemPrompt } from '../device/SystemPrompt';

/** Returns a root component that shows `App` under the ribbon that opens the control page. */
export function addRibbon(App: ComponentType, client: ControlClient): ComponentType {
  return function DevRoot(): ReactElement {
    const appearance = usePreferencesStore((state) => state.appearance);
    const [isControlPageOpen, setIsControlPageOpen] = useState(false);

    function closeControlPage(): void {
      setIsControlPageOpen(false);
      for (const { launchId, scope } of useRefreshStore.getState().refreshes.values()) {
        void refreshConditions(launchId, scope);
      }
      void refreshAccount();
      if (selectHasActiveTrip(useTripStore.getState())) void refreshTrip();
    }

    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider appearance={appearance}>
          <Ribbon onPress={() => setIsControlPageOpen(true)} />
          <App />
          <SystemPrompt />
          <Modal
            visible={isControlPageOpen}
            animationType="slide"
            onRequestClose={closeControlPage}
          >
            <ControlPage client={client} onClose={closeControlPage} />
          </Modal>
        </ThemeProvider>
      </SafeAreaProvider>
    );
  };
}
