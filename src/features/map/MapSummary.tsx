import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { Viewport } from './canvasTypes';
import { describeViewport } from './describeViewport';
import { FloatingPanel } from './FloatingPanel';
import type { LaunchSummary } from '../../../core/schemas/launch';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { useVoiceOverAnnouncement } from '../../ui/useVoiceOverAnnouncement';

interface MapSummaryProps {
  viewport: Viewport;
  launches: LaunchSummary[];
}

export function MapSummary({ viewport, launches }: MapSummaryProps): ReactElement {
  const { text, spokenText } = useMemo(
    () => describeViewport(viewport, launches),
    [viewport, launches],
  );
  useVoiceOverAnnouncement(spokenText);
  return (
    <FloatingPanel
      accessible
      role="status"
      aria-live="polite"
      aria-label={spokenText}
      style={styles.panel}
      testID="map.summary"
    >
      <Text variant="captionStrong">{text}</Text>
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
