import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LaunchPoint } from '../../../core/schemas/launch';
import { useFavoriteActions, useIsFavorite } from '../../hooks/useFavoriteActions';
import { translate } from '../../i18n/translate';
import { selectIsSignedIn, useSessionStore } from '../../store/sessionStore';
import { SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { LaunchKindGlyph } from '../../ui/LaunchKindGlyph';
import { Text } from '../../ui/Text';
import { describeLaunch } from '../launch/launchText';

interface PinDetailsProps {
  launch: LaunchPoint;
  onClose: () => void;
}

export function PinDetails({ launch, onClose }: PinDetailsProps): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <LaunchKindGlyph kind={launch.kind} size={48} />
        <View style={styles.fill}>
          <Text variant="sheetTitle" role="heading">
            {launch.name}
          </Text>
          <Text color="muted">{describeLaunch(launch)}</Text>
        </View>
      </View>
      <Divider />
      <Text variant="label" color="muted">
        {translate('map.sheet.waterways')}
      </Text>
      {launch.waterways.map(({ id, name }) => (
        <View key={id} style={styles.row}>
          <Icon name="waves" color="accent" />
          <Text style={styles.fill}>{name}</Text>
        </View>
      ))}
      <PinActions launch={launch} onClose={onClose} />
    </>
  );
}

function PinActions({ launch, onClose }: PinDetailsProps): ReactElement {
  const navigation = useNavigation();
  const { saveFavorite } = useFavoriteActions();
  const isFavorite = useIsFavorite(launch.id);
  const isSignedIn = useSessionStore(selectIsSignedIn);
  const [isSaving, setIsSaving] = useState(false);

  function openLaunch(): void {
    onClose();
    navigation.navigate('LaunchDetail', { launchId: launch.id });
  }

  async function saveLaunch(): Promise<void> {
    // A visitor is sent to the sign-in screen, which the sheet would cover.
    if (!isSignedIn) onClose();
    setIsSaving(true);
    await saveFavorite(launch.id);
    setIsSaving(false);
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="outlined"
        icon={isFavorite ? 'star' : 'star-outline'}
        label={translate(isFavorite ? 'map.sheet.saved' : 'common.save')}
        disabled={isFavorite}
        isLoading={isSaving}
        onPress={() => void saveLaunch()}
        style={styles.fill}
        testID="map.sheet.save"
      />
      <Button
        label={translate('map.sheet.open')}
        onPress={openLaunch}
        style={styles.fill}
        testID="map.sheet.open"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.sm },
});
