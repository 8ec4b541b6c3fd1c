import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { mergeHours } from './bandLayout';
import { VerdictRow } from './VerdictRow';
import { WindowAxis } from './WindowAxis';
import { WindowBand } from './WindowBand';
import type { WaterwayReport } from '../../../core/report/types';
import type { TimeFormat } from '../../../core/time/formatTime';
import type { DayAssessment } from '../../../core/verdict/types';
import { SPACING } from '../../theme/tokens';

interface BestWindowProps {
  report: WaterwayReport;
  timeFormat: TimeFormat;
  testID: string;
}

export function BestWindow({ report, timeFormat, testID }: BestWindowProps): ReactElement {
  const { title, subtitle } = report.windowSummary;
  const day = report[report.windowSummary.day];
  return (
    <View style={styles.window} testID={testID}>
      <VerdictRow
        title={title}
        titleVariant={day.window ? 'emptyTitle' : 'bodyStrong'}
        details={[subtitle]}
        verdict={day.window?.verdict ?? null}
        isStale={report.current.isStale}
        testID={testID}
      />
      <Timeline day={day} timeFormat={timeFormat} />
    </View>
  );
}

interface TimelineProps {
  day: DayAssessment;
  timeFormat: TimeFormat;
}

function Timeline({ day, timeFormat }: TimelineProps): ReactElement | null {
  const { hours, daylight, window } = day;
  const [firstHour] = hours;
  if (!firstHour || !daylight) return null;
  const span = { start: firstHour.start, end: daylight.end };
  return (
    <View style={styles.timeline}>
      <WindowBand
        span={span}
        segments={mergeHours(hours)}
        window={window}
        timeFormat={timeFormat}
      />
      <WindowAxis span={span} daylight={daylight} timeFormat={timeFormat} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { gap: SPACING.md },
  timeline: { gap: SPACING.xs },
});
