import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ControlLayer } from '../features/map/ControlLayer';
import { LaunchMap } from '../features/map/LaunchMap';
import { MapLoading } from '../features/map/MapLoading';
import { MapSearchBar } from '../features/map/MapSearchBar';
import { useCatalog } from '../hooks/useCatalog';
import { type DeviceLocation, useDeviceLocation } from '../hooks/useDeviceLocation';
import { translate } from '../i18n/translate';
import { createThemedStyles } from '../theme/createThemedStyles';
import { EmptyState } from '../ui/EmptyState';

export function MapScreen(): ReactElement {
  const styles = useStyles();
  const location = useDeviceLocation();
  const isLocationOff = location.status === 'off' || location.status === 'undetermined';

  return (
    <View style={styles.screen} testID="map.screen">
      <ControlLayer>
        <MapSearchBar isLocationOff={isLocationOff} />
      </ControlLayer>
      <MapContent location={location} />
    </View>
  );
}

function MapContent({ location }: { location: DeviceLocation }): ReactElement {
  const catalogIndex = useCatalog();
  const [hasFailed, setHasFailed] = useState(false);

  function handleError(error: unknown): void {
    console.warn('Failed to load the map.', error);
    setHasFailed(true);
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon="map-marker-alert"
        title={translate('map.failure.title')}
        message={translate('map.failure.message')}
        action={{ label: translate('common.retry'), onPress: () => setHasFailed(false) }}
        testID="map.failure"
      />
    );
  }
  if (!catalogIndex) return <MapLoading />;
  return <LaunchMap catalogIndex={catalogIndex} location={location} onError={handleError} />;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
}));
