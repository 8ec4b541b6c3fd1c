import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeviceLocation } from '../../hooks/useDeviceLocation';
import { translate } from '../../i18n/translate';
import { SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { LiveRegion } from '../../ui/LiveRegion';
import { Text } from '../../ui/Text';

export function LocationPrompt({ location }: { location: DeviceLocation }): ReactElement | null {
  const { status, requestLocation } = location;
  if (status === 'checking' || status === 'available') return null;

  const offMessage = translate('search.location.off');
  return (
    <View style={styles.prompt}>
      <Button
        variant="outlined"
        icon="crosshairs-gps"
        label={translate('search.location.request')}
        isLoading={status === 'locating'}
        onPress={requestLocation}
        testID="search.useLocation"
      />
      {status === 'off' && (
        <LiveRegion announcement={offMessage}>
          <Text variant="caption" color="muted" align="center">
            {offMessage}
          </Text>
        </LiveRegion>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.sm, paddingVertical: SPACING.xs },
});
