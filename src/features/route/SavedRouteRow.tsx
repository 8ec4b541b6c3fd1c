import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeRoute, isRouteListed } from './routeText';
import { checkRoute } from '../../../core/report/checkRoute';
import type { TodayReport } from '../../../core/report/types';
import type { SavedRoute } from '../../../core/schemas/route';
import { translate } from '../../i18n/translate';
import { requestConfirmation } from '../../store/confirmationStore';
import { deleteRoute } from '../../store/routeStore';
import { SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Touchable } from '../../ui/Touchable';
import { VerdictRow } from '../conditions/VerdictRow';
import { useAsyncAction } from '../forms/useAsyncAction';

interface SavedRouteRowProps {
  report: TodayReport;
  route: SavedRoute;
  isSelected: boolean;
  onPress: () => void;
}

export function SavedRouteRow({
  report,
  route,
  isSelected,
  onPress,
}: SavedRouteRowProps): ReactElement {
  const title = describeRoute(report, route.waterwayIds);
  const isListed = isRouteListed(report, route.waterwayIds);
  const deletion = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: translate('routeCheck.saved.confirmTitle'),
      message: title,
      confirmLabel: translate('routeCheck.saved.confirmLabel'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteRoute(route.id);
  });

  const summary = (
    <VerdictRow
      title={title}
      details={isListed ? [] : [translate('routeCheck.saved.unusable')]}
      verdict={isListed ? checkRoute(report, route.waterwayIds).verdict : null}
      isStale={report.isStale}
      testID="route.saved"
    />
  );
  return (
    <Card isActive={isSelected} style={styles.card} testID="route.saved">
      {isListed ? (
        <Touchable onPress={onPress} style={styles.summary} testID="route.saved.select">
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      <IconButton
        icon="trash-can-outline"
        color="muted"
        label={translate('routeCheck.saved.delete', { route: title })}
        disabled={deletion.isPending}
        onPress={deletion.run}
        testID="route.saved.delete"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: 0, paddingRight: 0 },
  summary: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.md },
});
