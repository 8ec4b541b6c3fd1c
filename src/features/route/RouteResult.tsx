import type { ReactElement } from 'react';
import { View } from 'react-native';

import { checkRoute } from '../../../core/report/checkRoute';
import { composeRouteTiming } from '../../../core/report/composeRouteTiming';
import type { WaterwayReport } from '../../../core/report/types';
import { describeWaterways } from '../../../core/voice/waterwayNames';
import type { BoatReport } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { MenuCard } from '../../ui/MenuCard';
import { Text } from '../../ui/Text';
import { HeadlineCard } from '../conditions/HeadlineCard';
import { VerdictRow } from '../conditions/VerdictRow';

interface RouteResultProps extends BoatReport {
  waterwayIds: readonly string[];
}

export function RouteResult({ request, report, waterwayIds }: RouteResultProps): ReactElement {
  const routeCheck = checkRoute(report, waterwayIds);
  const { verdict, segments, limitingSegment } = routeCheck;
  const limitingIndex = verdict === 'go' ? null : segments.indexOf(limitingSegment);
  const currentSummary = translate(`routeCheck.result.${verdict === 'go' ? 'clear' : 'limited'}`, {
    waterway: describeWaterways([limitingSegment], request),
    reason: limitingSegment.reason,
  });
  const headline = {
    verdict,
    title: translate('routeCheck.result.title', { verdict: translate(`verdict.${verdict}`) }),
    summary: [composeRouteTiming(request, routeCheck), currentSummary].filter(Boolean).join(' '),
    isStale: segments.some(({ current }) => current.isStale),
  };
  return (
    <>
      <View testID="route.result">
        <HeadlineCard headline={headline} />
      </View>
      <MenuCard>
        {segments.map((segment, index) => (
          <SegmentRow
            key={index}
            segment={segment}
            index={index}
            isLimiting={index === limitingIndex}
          />
        ))}
      </MenuCard>
    </>
  );
}

interface SegmentRowProps {
  segment: WaterwayReport;
  index: number;
  isLimiting: boolean;
}

function SegmentRow({ segment, index, isLimiting }: SegmentRowProps): ReactElement {
  const styles = useStyles();
  const { title, subtitle, current } = segment;
  return (
    <View style={styles.row} testID={`route.segment.${index}`}>
      <View style={styles.number}>
        <Text variant="captionStrong" color="accent">
          {index + 1}
        </Text>
      </View>
      <View style={styles.verdict}>
        <VerdictRow
          title={title}
          details={[subtitle, current.readings.wave ? '' : translate('outlook.noWaveData')]}
          verdict={current.verdict}
          isStale={current.isStale}
          testID={`route.segment.${index}`}
        />
        {isLimiting && (
          <Text variant="captionStrong" color={current.verdict}>
            {translate('routeCheck.limiting')}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SPACING.xl,
    minHeight: SPACING.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentFill,
  },
  verdict: { flex: 1 },
}));
