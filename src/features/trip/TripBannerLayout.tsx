import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { TripBanner } from './TripBanner';
import { useTripStore } from '../../store/tripStore';

/** Puts the trip banner below a screen that has no tab bar. The banner takes over the bottom inset. */
export function TripBannerLayout({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const hasBanner = useTripStore(({ snapshot }) => snapshot !== null);
  return (
    <>
      <SafeAreaInsetsContext value={hasBanner ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      <TripBanner bottomInset={insets.bottom} />
    </>
  );
}
