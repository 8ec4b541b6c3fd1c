import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

interface LiveRegionProps extends ViewProps {
  /** The content as VoiceOver says it. Null leaves VoiceOver silent. */
  announcement: string | null;
}

/** A view whose changes a screen reader speaks. On phones, `Text` ignores `aria-live`. */
export function LiveRegion({ announcement, ...props }: LiveRegionProps): ReactElement {
  useVoiceOverAnnouncement(announcement);
  return <View aria-live="polite" collapsable={false} {...props} />;
}
