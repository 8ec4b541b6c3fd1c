import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_ZOOM, MIN_ZOOM } from './camera';
import type { CameraPosition } from './canvasTypes';
import { FloatingPanel } from './FloatingPanel';
import { translate } from '../../i18n/translate';
import type { LocationState } from '../../store/locationStore';
import { SPACING } from '../../theme/tokens';
import { Divider } from '../../ui/Divider';
import { IconButton } from '../../ui/IconButton';

interface MapButtonsProps {
  camera: CameraPosition;
  locationStatus: LocationState['status'];
  onMoveCamera: (camera: CameraPosition) => void;
  onLocate: () => void;
}

export function MapButtons({
  camera: { center, zoom },
  locationStatus,
  onMoveCamera,
  onLocate,
}: MapButtonsProps): ReactElement {
  return (
    <View style={styles.column}>
      <FloatingPanel>
        <IconButton
          icon="plus"
          label={translate('map.zoomIn')}
          disabled={zoom >= MAX_ZOOM}
          onPress={() => onMoveCamera({ center, zoom: zoom + 1 })}
          testID="map.zoomIn"
        />
        <Divider />
        <IconButton
          icon="minus"
          label={translate('map.zoomOut')}
          disabled={zoom <= MIN_ZOOM}
          onPress={() => onMoveCamera({ center, zoom: zoom - 1 })}
          testID="map.zoomOut"
        />
      </FloatingPanel>
      <FloatingPanel>
        <IconButton
          icon={locationStatus === 'available' ? 'crosshairs-gps' : 'crosshairs'}
          label={translate('map.locate')}
          disabled={locationStatus === 'locating'}
          onPress={onLocate}
          testID="map.locate"
        />
      </FloatingPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md, pointerEvents: 'box-none' },
});
