import { Portal } from '@gorhom/portal';
import { type ReactElement, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useCoveredScreen } from './SheetProvider';

const CLOSE_DURATION_MS = 200;

type SheetProps = Omit<SheetPanelProps, 'closeDurationMs'>;

/** A modal bottom sheet. It is mounted only while open or closing. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose } = props;
  // The props of the last open render, so that the content stays during the closing animation.
  const [openProps, setOpenProps] = useState<SheetProps | null>(null);
  if (isOpen && openProps !== props) setOpenProps(props);

  useCoveredScreen(isOpen);

  useEffect(() => {
    if (isOpen || !openProps) return;
    const timer = setTimeout(() => setOpenProps(null), CLOSE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, openProps]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  if (!openProps) return null;
  return (
    <Portal>
      <SheetPanel {...openProps} isOpen={isOpen} closeDurationMs={CLOSE_DURATION_MS} />
    </Portal>
  );
}
