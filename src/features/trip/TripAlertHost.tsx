import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type TripStatus, useTripStatus } from './useTripStatus';
import { formatAge } from '../../../core/time/formatAge';
import { translate } from '../../i18n/translate';
import { dismissTripAlerts, type TripAlert, useTripAlertStore } from '../../store/tripAlertStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { COLUMN_WIDTH, FLOATING_SHADOW, RADIUS, SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

/**
 * Shows the unread alerts above every screen until the user dismisses them. It is not a
 * `Modal`, because iOS would not present one while a confirmation dialog is open.
 */
export function TripAlertHost(): ReactElement | null {
  const [alert, ...earlierAlerts] = useTripAlertStore((state) => state.unreadAlerts);
  return alert ? <AlertCard key={alert.id} {...alert} earlierAlerts={earlierAlerts} /> : null;
}

function describeAlertAge(
  alertId: string,
  { trip: { lastAlert }, now }: TripStatus,
): string | null {
  return now !== null && lastAlert?.id === alertId ? formatAge(now - lastAlert.createdAt) : null;
}

interface AlertCardProps extends TripAlert {
  earlierAlerts: readonly TripAlert[];
}

function AlertCard({ id, title, body, earlierAlerts }: AlertCardProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const status = useTripStatus();
  const age = status && describeAlertAge(id, status);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    void notificationAsync(NotificationFeedbackType.Warning);
  }, [title, body]);

  return (
    <View role="alert" style={[styles.card, { top: insets.top + SPACING.md }]} testID="trip.alert">
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.labelRow}>
          <Icon name="bell-ring" size={16} color="accent" />
          <Text variant="label" color="accent">
            {[translate('trip.alert.label'), age].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Text variant="emptyTitle">{title}</Text>
        <Text>{body}</Text>
        {earlierAlerts.map((alert) => (
          <Text key={alert.id} variant="caption" color="muted">
            {translate('trip.alert.earlier', { body: alert.body })}
          </Text>
        ))}
      </ScrollView>
      <Button
        label={translate('trip.alert.dismiss')}
        onPress={dismissTripAlerts}
        testID="trip.alert.dismiss"
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    position: 'absolute',
    alignSelf: 'center',
    width: '94%',
    maxWidth: COLUMN_WIDTH.narrow,
    maxHeight: '70%',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: SPACING.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
