import { type ReactElement, useEffect } from 'react';

import { SavedRouteRow } from './SavedRouteRow';
import type { TodayReport } from '../../../core/report/types';
import type { SavedRoute } from '../../../core/schemas/route';
import { useResumeOrReconnect } from '../../hooks/useResumeOrReconnect';
import { translate } from '../../i18n/translate';
import { refreshRoutes, useRouteStore } from '../../store/routeStore';
import { Notice } from '../../ui/Notice';
import { SectionHeading } from '../../ui/SectionHeading';

interface SavedRouteListProps {
  report: TodayReport;
  routes: readonly SavedRoute[];
  selectedRoute: SavedRoute | undefined;
  onSelect: (route: SavedRoute) => void;
}

export function SavedRouteList({
  report,
  routes,
  selectedRoute,
  onSelect,
}: SavedRouteListProps): ReactElement | null {
  const hasRefreshFailed = useRouteStore((state) => state.hasRefreshFailed);
  useEffect(() => {
    void refreshRoutes();
  }, []);
  useResumeOrReconnect(refreshRoutes);

  if (routes.length === 0) {
    if (!hasRefreshFailed) return null;
    const action = { label: translate('common.retry'), onPress: () => void refreshRoutes() };
    return <Notice tone="neutral" message={translate('routeCheck.saved.failed')} action={action} />;
  }
  return (
    <>
      <SectionHeading title={translate('routeCheck.saved.title')} />
      {routes.map((route) => (
        <SavedRouteRow
          key={route.id}
          report={report}
          route={route}
          isSelected={route === selectedRoute}
          onPress={() => onSelect(route)}
        />
      ))}
    </>
  );
}
