import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FloatingPanel } from './FloatingPanel';
import { translate } from '../../i18n/translate';
import { COLUMN_WIDTH, SPACING } from '../../theme/tokens';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function MapSearchBar({ isLocationOff }: { isLocationOff: boolean }): ReactElement {
  const navigation = useNavigation();
  const openSearch = (): void => navigation.navigate('LaunchSearch');

  return (
    <FloatingPanel style={styles.panel}>
      <Touchable onPress={openSearch} style={styles.row} testID="map.search">
        <Icon name="magnify" size={24} color="accent" />
        <Text variant="input" color="muted" style={styles.label}>
          {translate('search.fieldLabel')}
        </Text>
      </Touchable>
      {isLocationOff && (
        <>
          <Divider />
          <Touchable onPress={openSearch} style={styles.row} testID="map.locationOff">
            <Icon name="map-marker-off" size={24} color="muted" />
            <Text variant="control" style={styles.label}>
              {translate('map.locationOff')}
            </Text>
            <Icon name="chevron-right" size={24} color="muted" />
          </Touchable>
        </>
      )}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: COLUMN_WIDTH.narrow, margin: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  label: { flex: 1 },
});
