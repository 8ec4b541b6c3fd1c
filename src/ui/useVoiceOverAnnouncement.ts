import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks each new `message` on iOS, which has no live regions. A covered screen stays silent. */
export function useVoiceOverAnnouncement(message: string | null): void {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    const isCovered = navigation?.isFocused() === false;
    if (Platform.OS !== 'ios' || message === null || isCovered) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message, navigation]);
}
