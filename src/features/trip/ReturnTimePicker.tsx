import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TRIP_DURATION_MINUTES } from '../../../core/schemas/trip';
import { MINUTE_MS } from '../../../core/time/durations';
import type { ConditionsSnapshot } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { LiveRegion } from '../../ui/LiveRegion';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { formatTimeAndDay, getForeignZoneName } from '../conditions/timeText';

const MINUTES_PER_HOUR = 60;
const STEP_MINUTES = 30;
const PRESET_HOURS = [2, 4, 8, 12];

interface ReturnTimePickerProps {
  snapshot: ConditionsSnapshot;
  durationMinutes: number;
  onChange: (durationMinutes: number) => void;
}

export function ReturnTimePicker({
  snapshot,
  durationMinutes,
  onChange,
}: ReturnTimePickerProps): ReactElement {
  const styles = useStyles();
  const label = translate('trip.sheet.returnTime');
  const returnTime = formatTimeAndDay(snapshot.now + durationMinutes * MINUTE_MS, snapshot);
  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon="minus-thick"
          label={translate('trip.sheet.earlier')}
          disabled={durationMinutes <= STEP_MINUTES}
          onPress={() => onChange(durationMinutes - STEP_MINUTES)}
        />
        <LiveRegion
          accessible
          announcement={`${label} ${returnTime}`}
          style={styles.time}
          testID="trip.returnTime"
        >
          <Text variant="label" color="muted">
            {label}
          </Text>
          <Text variant="title" align="center">
            {[returnTime, getForeignZoneName(snapshot)].filter(Boolean).join(' ')}
          </Text>
          <Text variant="caption" color="muted">
            {durationMinutes < MINUTES_PER_HOUR
              ? translate('trip.sheet.inMinutes', { minutes: durationMinutes })
              : translate('trip.sheet.inHours', { count: durationMinutes / MINUTES_PER_HOUR })}
          </Text>
        </LiveRegion>
        <IconButton
          icon="plus-thick"
          label={translate('trip.sheet.later')}
          disabled={durationMinutes >= TRIP_DURATION_MINUTES.max}
          onPress={() => onChange(durationMinutes + STEP_MINUTES)}
        />
      </View>
      <View role="radiogroup" aria-label={label} style={styles.presets}>
        {PRESET_HOURS.map((hours) => (
          <Pill
            key={hours}
            role="radio"
            label={translate('trip.sheet.hours', { hours })}
            aria-label={translate('trip.sheet.inHours', { count: hours })}
            isSelected={durationMinutes === hours * MINUTES_PER_HOUR}
            onPress={() => onChange(hours * MINUTES_PER_HOUR)}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentFill,
  },
  time: { flex: 1, alignItems: 'center' },
  presets: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
}));
