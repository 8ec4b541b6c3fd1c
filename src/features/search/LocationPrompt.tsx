import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeviceLocation } from '../../hooks/useDeviceLocation';
import { translate } from '../../i18n/translate';
import { SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

export function LocationPrompt({ location }: { location: DeviceLocation }): ReactElement | null {
  const { status, requestLocation } = location;
  if (status === 'checking' || status === 'available') return null;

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
        <Text variant="caption" color="muted" align="center" aria-live="polite">
          {translate('search.location.off')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.sm, paddingVertical: SPACING.xs },
});
