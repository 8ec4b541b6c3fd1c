import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraFrame } from './CameraFrame';
import type { LaunchPoint } from '../../../core/schemas/launch';
import { translate } from '../../i18n/translate';
import { SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';

export function CameraPanel({ launch }: { launch: LaunchPoint }): ReactElement {
  const { cameraName, cameraDistanceMi } = launch;
  if (cameraName === null || cameraDistanceMi === null) {
    return (
      <EmptyState
        icon="camera-off"
        title={translate('camera.none')}
        message={translate('camera.noneMessage')}
      />
    );
  }
  return (
    <>
      <Card style={styles.card} testID="camera.card">
        <CameraFrame launchId={launch.id} name={cameraName} />
        <View style={styles.caption}>
          <Text variant="section">{cameraName}</Text>
          <Text color="muted">
            {translate('camera.distance', {
              miles: cameraDistanceMi.toFixed(1),
              launch: launch.name,
            })}
          </Text>
        </View>
      </Card>
      <Text variant="caption" color="muted">
        {translate('camera.note')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  caption: { padding: SPACING.lg },
});
