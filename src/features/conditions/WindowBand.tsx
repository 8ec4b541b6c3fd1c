import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { type BandSegment, getFraction } from './bandLayout';
import type { Interval } from '../../../core/schemas/conditions';
import { formatShortTime, type TimeFormat } from '../../../core/time/formatTime';
import { getDurationMs } from '../../../core/time/intervals';
import { translate } from '../../i18n/translate';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Palette } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';
import { Icon } from '../../ui/Icon';
import { VERDICT_ICONS } from '../../ui/verdictIcons';

const BAND_HEIGHT = 22;
const OUTLINE_OFFSET = 4;
const BLEND_FRACTION = 0.012;
const MIN_ICON_FRACTION = 0.07;

type AtLeastTwo<Item> = [Item, Item, ...Item[]];

interface WindowBandProps {
  span: Interval;
  /** Non-empty, in order, and covering `span`. */
  segments: readonly BandSegment[];
  /** The part of `span` to outline. */
  window: Interval | null;
  timeFormat: TimeFormat;
}

export function WindowBand({ span, segments, window, timeFormat }: WindowBandProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const stops = segments.flatMap((segment) => buildGradientStops(segment, span, colors));
  const wideSegments = segments.filter(
    (segment) => getDurationMs(segment) / getDurationMs(span) >= MIN_ICON_FRACTION,
  );
  const description = segments.map((segment) => describeSegment(segment, timeFormat)).join(', ');

  return (
    <View accessible role="img" aria-label={description} style={styles.band}>
      <LinearGradient
        colors={stops.map(({ color }) => color) as AtLeastTwo<string>}
        locations={stops.map(({ location }) => location) as AtLeastTwo<number>}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={styles.gradient}
      />
      {wideSegments.map((segment) => (
        <View key={segment.start} style={[styles.overlay, getOverlayPosition(segment, span)]}>
          <Icon name={VERDICT_ICONS[segment.verdict]} size={14} color="onVerdict" />
        </View>
      ))}
      {window && (
        <View style={[styles.overlay, getOverlayPosition(window, span)]}>
          <View style={styles.outline} />
        </View>
      )}
    </View>
  );
}

function buildGradientStops(
  { start, end, verdict }: BandSegment,
  span: Interval,
  colors: Palette,
): { color: string; location: number }[] {
  const color = verdict === 'caution' ? colors.cautionGraphic : colors[verdict];
  const left = getFraction(start, span);
  const right = getFraction(end, span);
  const blend = Math.min(BLEND_FRACTION, (right - left) / 3);
  return [
    { color, location: left + blend },
    { color, location: right - blend },
  ];
}

function getOverlayPosition({ start, end }: Interval, span: Interval): ViewStyle {
  return {
    left: `${getFraction(start, span) * 100}%`,
    right: `${(1 - getFraction(end, span)) * 100}%`,
  };
}

function describeSegment({ verdict, end }: BandSegment, timeFormat: TimeFormat): string {
  return translate('conditions.window.segment', {
    verdict: translate(`verdict.${verdict}`),
    time: formatShortTime(end, timeFormat),
  });
}

const useStyles = createThemedStyles((colors) => ({
  band: { marginVertical: OUTLINE_OFFSET },
  gradient: { height: BAND_HEIGHT, borderRadius: BAND_HEIGHT / 2 },
  overlay: {
    position: 'absolute',
    height: BAND_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: {
    position: 'absolute',
    inset: -OUTLINE_OFFSET,
    borderRadius: BAND_HEIGHT / 2 + OUTLINE_OFFSET,
    borderWidth: 2,
    borderColor: colors.text,
  },
}));
