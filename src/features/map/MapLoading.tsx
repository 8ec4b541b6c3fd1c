import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import { useTheme } from '../../theme/ThemeContext';
import { LoadingState } from '../../ui/LoadingState';

export function MapLoading(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.canvas }]}>
      <LoadingState label={translate('map.loading')} testID="map.loading" />
    </View>
  );
}
