import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getFraction, listAxisTicks } from './bandLayout';
import type { Interval } from '../../../core/schemas/conditions';
import { HOUR_MS } from '../../../core/time/durations';
import { formatShortTime, type TimeFormat } from '../../../core/time/formatTime';
import { getDurationMs } from '../../../core/time/intervals';
import { translate } from '../../i18n/translate';
import { Text } from '../../ui/Text';

/** The width that one label needs on a small phone, as a fraction of the axis. */
const LABEL_FRACTION = 0.24;
/** Daylight this long has no sunrise or sunset. A day with a clock change has 23 hours. */
const POLAR_DAY_MS = 23 * HOUR_MS;

interface WindowAxisProps {
  /** The remaining part of `daylight`. */
  span: Interval;
  daylight: Interval;
  timeFormat: TimeFormat;
}

export function WindowAxis({ span, daylight, timeFormat }: WindowAxisProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isPolarDay = getDurationMs(daylight) >= POLAR_DAY_MS;
  const daylightStartLabel = isPolarDay
    ? formatShortTime(daylight.start, timeFormat)
    : translate('conditions.window.sunrise');

  return (
    <View aria-hidden style={styles.axis}>
      <Text variant="caption" color="muted">
        {span.start > daylight.start ? translate('conditions.window.now') : daylightStartLabel}
      </Text>
      {listAxisTicks(span, LABEL_FRACTION * fontScale).map((tick) => (
        <Text
          key={tick}
          variant="caption"
          color="muted"
          align="center"
          style={[styles.tick, { left: `${getFraction(tick, span) * 100}%` }]}
        >
          {formatShortTime(tick, timeFormat)}
        </Text>
      ))}
      <Text variant="caption" color="muted">
        {isPolarDay ? formatShortTime(span.end, timeFormat) : translate('conditions.window.sunset')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  tick: { position: 'absolute', width: 96, marginLeft: -48 },
});
