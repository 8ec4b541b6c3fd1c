import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  const hasOpenSheet = openCount > 0;
  return (
    <SetOpenCountContext value={setOpenCount}>
      {/* A modal view hides its siblings from VoiceOver, so toasts and dialogs must be outside. */}
      <View collapsable={false} style={styles.content}>
        <PortalProvider>
          <View
            accessibilityElementsHidden={hasOpenSheet}
            importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
            collapsable={false}
            style={styles.content}
          >
            {children}
          </View>
        </PortalProvider>
      </View>
    </SetOpenCountContext>
  );
}

export function useTrackOpenSheet(isSheetOpen: boolean): void {
  const setOpenCount = useContext(SetOpenCountContext);
  useEffect(() => {
    if (!isSheetOpen) return;
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [isSheetOpen, setOpenCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
