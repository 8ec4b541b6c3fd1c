import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeRoute } from './routeText';
import type { TodayReport } from '../../../core/report/types';
import { ROUTE_WATERWAY_COUNT } from '../../../core/schemas/route';
import { translate } from '../../i18n/translate';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { IconButton } from '../../ui/IconButton';
import { LiveRegion } from '../../ui/LiveRegion';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';

interface RouteBuilderProps {
  report: TodayReport;
  waterwayIds: string[];
  onChange: (waterwayIds: string[]) => void;
}

export function RouteBuilder({ report, waterwayIds, onChange }: RouteBuilderProps): ReactElement {
  const isEmpty = waterwayIds.length === 0;
  const isFull = waterwayIds.length >= ROUTE_WATERWAY_COUNT.max;
  const nextStep = isFull ? 'full' : 'next';
  const summary = isEmpty ? translate('routeCheck.hint') : describeRoute(report, waterwayIds);
  return (
    <Card style={styles.card}>
      <Text variant="section" role="heading">
        {translate(`routeCheck.prompt.${isEmpty ? 'start' : nextStep}`)}
      </Text>
      <View style={styles.choices}>
        {report.waterways.map(({ waterway: { id }, title }) => (
          <Pill
            key={id}
            label={title}
            disabled={isFull || id === waterwayIds.at(-1)}
            onPress={() => onChange([...waterwayIds, id])}
            testID={`route.add.${id}`}
          />
        ))}
      </View>
      <View>
        <Divider />
        <View style={styles.summary}>
          <LiveRegion announcement={summary} style={styles.route}>
            <Text variant={isEmpty ? 'caption' : 'bodyStrong'} color={isEmpty ? 'muted' : 'text'}>
              {summary}
            </Text>
          </LiveRegion>
          {!isEmpty && (
            <>
              <IconButton
                icon="undo"
                label={translate('routeCheck.undo')}
                onPress={() => onChange(waterwayIds.slice(0, -1))}
              />
              <IconButton
                icon="close"
                label={translate('routeCheck.clear')}
                onPress={() => onChange([])}
              />
            </>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginRight: -SPACING.md,
  },
  route: { flex: 1, paddingVertical: SPACING.sm },
});
