import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, useContext, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useTrackOpenSheet } from './SheetProvider';

const CLOSE_DURATION_MS = 200;

type SheetProps = Omit<SheetPanelProps, 'closeDurationMs'>;

/** A modal bottom sheet. It is mounted only while open or closing. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose } = props;
  // The props of the last open render, so that the content stays during the closing animation.
  const [openProps, setOpenProps] = useState<SheetProps | null>(null);
  if (isOpen && openProps !== props) setOpenProps(props);

  useTrackOpenSheet(isOpen);
  useCloseOnNavigation(isOpen, onClose);

  useEffect(() => {
    if (isOpen || !openProps) return;
    const timer = setTimeout(() => setOpenProps(null), CLOSE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, openProps]);

  if (!openProps) return null;
  return (
    <Portal>
      <SheetPanel {...openProps} isOpen={isOpen} closeDurationMs={CLOSE_DURATION_MS} />
    </Portal>
  );
}

/** Calls `onClose` on Android's back button, and when the sheet's screen loses focus. */
function useCloseOnNavigation(isOpen: boolean, onClose: () => void): void {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (isOpen) return navigation?.addListener('blur', onClose);
  }, [isOpen, navigation, onClose]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);
}
