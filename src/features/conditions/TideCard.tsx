import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatOtherDay, getTimeFormat } from './timeText';
import type { TideEvent } from '../../../core/schemas/conditions';
import { summarizeTides } from '../../../core/tides/summarizeTides';
import { formatClockTime } from '../../../core/time/formatTime';
import type { ConditionsSnapshot } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';
import { SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { MessageCard } from '../../ui/MessageCard';
import { Readout } from '../../ui/Readout';
import { Text } from '../../ui/Text';

const TREND_ICONS = {
  rising: 'arrow-up-bold',
  falling: 'arrow-down-bold',
  slack: 'arrow-left-right-bold',
} as const;

export function TideCard({ snapshot }: { snapshot: ConditionsSnapshot }): ReactElement {
  const { status, trend, nextHigh, nextLow } = summarizeTides(
    snapshot.conditions.tides,
    snapshot.now,
  );
  if (trend === null) {
    const hasStation = status !== 'no_station';
    return (
      <MessageCard
        icon={hasStation ? 'cloud-off-outline' : 'waves'}
        message={translate(`conditions.tide.${hasStation ? 'unavailable' : 'noStation'}`)}
        testID="today.tide"
      />
    );
  }

  const events = [nextHigh, nextLow]
    .filter((event) => event !== null)
    .sort((left, right) => left.time - right.time);
  return (
    <Card accessible style={styles.card} testID="today.tide">
      <View style={styles.trend}>
        <Icon name={TREND_ICONS[trend]} color="accent" />
        <Text variant="section" testID="today.tide.trend">
          {translate(`conditions.tide.${trend}`)}
        </Text>
      </View>
      <View style={styles.events}>
        {events.map((event) => (
          <TideReadout key={event.type} event={event} snapshot={snapshot} />
        ))}
      </View>
    </Card>
  );
}

interface TideReadoutProps {
  event: TideEvent;
  snapshot: ConditionsSnapshot;
}

function TideReadout({ event, snapshot }: TideReadoutProps): ReactElement {
  const kind = event.type === 'H' ? 'high' : 'low';
  const [time = null, meridiem] = formatClockTime(event.time, getTimeFormat(snapshot)).split(' ');
  const day = formatOtherDay(event.time, snapshot);
  // Rounding first keeps -0.04 from printing as "-0.0".
  const height = (Math.round(event.heightFt * 10) / 10).toFixed(1);
  return (
    <View testID={`today.tide.${kind}`}>
      <Readout
        label={translate(`conditions.tide.${kind}`, { height })}
        value={time}
        unit={meridiem}
      />
      {day !== null && (
        <Text variant="caption" color="muted">
          {day}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  trend: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, gap: SPACING.xs },
  events: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.md,
  },
});
