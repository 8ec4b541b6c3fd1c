import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeTrip } from './describeTrip';
import { StopTripButton } from './StopTripButton';
import { TripWarning } from './TripWarning';
import { type TripStatus, useTripStatus } from './useTripStatus';
import { formatClockTime } from '../../../core/time/formatTime';
import { use24HourClock } from '../../hooks/use24HourClock';
import { translate } from '../../i18n/translate';
import { useAccountStore } from '../../store/accountStore';
import { useConditionsStore } from '../../store/conditionsStore';
import { dismissStoppedTrip } from '../../store/tripStore';
import { useTheme } from '../../theme/ThemeContext';
import { COLUMN_WIDTH, MAX_PINNED_FONT_SCALE, SPACING } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { LiveRegion } from '../../ui/LiveRegion';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface TripBannerProps {
  /** The safe area to cover when no tab bar is below the banner. */
  bottomInset?: number;
}

export function TripBanner(props: TripBannerProps): ReactElement | null {
  const status = useTripStatus();
  return status && <BannerContent status={status} {...props} />;
}

function BannerContent({
  status,
  bottomInset,
}: TripBannerProps & { status: TripStatus }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const uses24HourClock = use24HourClock();
  const { trip, monitoring } = status;
  const conditions = useConditionsStore(
    ({ entries }) =>
      entries.find((entry) => entry.conditions.launch.id === trip.launchId)?.conditions,
  );
  const boat = useAccountStore(({ boats }) => boats.find(({ id }) => id === trip.boatId));
  const returnTime =
    conditions && formatClockTime(trip.endBy, { calendar: conditions.calendar, uses24HourClock });
  const { title, detail, icon, tone } = describeTrip(status, returnTime);
  const toneStyle = { borderColor: colors[tone], backgroundColor: colors[`${tone}Fill`] };
  const safeAreaPadding = {
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.banner, toneStyle, safeAreaPadding]} testID="trip.banner">
      <View style={styles.column}>
        <View style={styles.row}>
          <Touchable
            accessibilityHint={translate('trip.banner.hint')}
            onPress={() =>
              navigation.navigate('LaunchDetail', { launchId: trip.launchId, tab: 'today' })
            }
            style={styles.text}
          >
            {!isLargeText && (
              <Text variant="label" color="muted" numberOfLines={1}>
                {[translate('trip.banner.label'), conditions?.launch.name, boat?.name]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            )}
            <LiveRegion announcement={title} style={styles.titleRow}>
              <Icon name={icon} size={18} color={tone} />
              <Text
                variant="bodyStrong"
                color={tone === 'unknown' ? 'text' : tone}

                maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                style={styles.text}
                testID="trip.title"
              >
                {title}
              </Text>
            </LiveRegion>
            <Text variant="caption" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
              {detail}
            </Text>
          </Touchable>
          {monitoring === 'stopped' ? (
            <IconButton
              icon="close"
              label={translate('trip.banner.dismiss')}
              onPress={dismissStoppedTrip}
            />
          ) : (
            <StopTripButton tripId={trip.id} />
          )}
        </View>
        <TripWarning monitoring={monitoring} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', borderTopWidth: 2 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH.regular, paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1 },
});
