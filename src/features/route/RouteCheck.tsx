import { type ReactElement, useState } from 'react';

import { RouteBuilder } from './RouteBuilder';
import { RouteResult } from './RouteResult';
import { isRouteListed } from './routeText';
import { SavedRouteList } from './SavedRouteList';
import { ROUTE_WATERWAY_COUNT } from '../../../core/schemas/route';
import type { BoatReport } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';
import { saveRoute, useRouteStore } from '../../store/routeStore';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { WaterwayList } from '../conditions/WaterwayList';
import { useAsyncAction } from '../forms/useAsyncAction';

export function RouteCheck({ request, report }: BoatReport): ReactElement {
  const launchId = request.conditions.launch.id;
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const waterwayIds = isRouteListed(report, selectedIds) ? selectedIds : [];
  const save = useAsyncAction(() => saveRoute({ launchId, waterwayIds }));

  const routes = useRouteStore((state) => state.routes).filter(
    (route) => route.launchId === launchId,
  );
  const isComplete = waterwayIds.length >= ROUTE_WATERWAY_COUNT.min;
  const selectedRoute = routes.find((route) => route.waterwayIds.join() === waterwayIds.join());

  return (
    <>
      {report.waterways.length > 1 ? (
        <RouteBuilder report={report} waterwayIds={waterwayIds} onChange={setSelectedIds} />
      ) : (
        <>
          <Notice message={translate('routeCheck.singleWaterway')} />
          <WaterwayList request={request} report={report} />
        </>
      )}
      {isComplete && <RouteResult request={request} report={report} waterwayIds={waterwayIds} />}
      {isComplete && !selectedRoute && (
        <Button
          variant="outlined"
          icon="bookmark-plus"
          label={translate('routeCheck.save')}
          isLoading={save.isPending}
          onPress={save.run}
          testID="route.save"
        />
      )}
      <SavedRouteList
        report={report}
        routes={routes}
        selectedRoute={selectedRoute}
        onSelect={(route) => setSelectedIds(route.waterwayIds)}
      />
    </>
  );
}
