import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Favorite } from '../../../core/schemas/account';
import { useFavoriteActions } from '../../hooks/useFavoriteActions';
import { translate } from '../../i18n/translate';
import { setActiveLaunch, useAccountStore } from '../../store/accountStore';
import { requestConfirmation } from '../../store/confirmationStore';
import { SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { MenuRow } from '../../ui/MenuRow';
import { Sheet } from '../../ui/Sheet';
import { describeLaunch, getFavoriteName } from '../launch/launchText';

interface LaunchPickerSheetProps {
  activeLaunchId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function LaunchPickerSheet({
  activeLaunchId,
  isOpen,
  onClose,
}: LaunchPickerSheetProps): ReactElement {
  const navigation = useNavigation();
  const favorites = useAccountStore((state) => state.favorites);
  const { removeFavorite } = useFavoriteActions();

  function selectLaunch(launchId: string): void {
    onClose();
    setActiveLaunch(launchId);
  }

  function openSearch(): void {
    onClose();
    navigation.navigate('LaunchSearch');
  }

  async function confirmRemoval(favorite: Favorite): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translate('today.launchPicker.confirmTitle', { name: getFavoriteName(favorite) }),
      message: translate('today.launchPicker.confirmMessage'),
      confirmLabel: translate('today.launchPicker.confirmLabel'),
      isDestructive: true,
    });
    if (isConfirmed) await removeFavorite(favorite.launchId);
  }

  const title = translate('today.launchPicker.title');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      label={title}
      title={title}
      testID="launchPicker.sheet"
    >
      <View>
        {favorites.map((favorite) => (
          <View key={favorite.launchId} style={styles.row}>
            <View style={styles.option}>
              <MenuRow
                title={getFavoriteName(favorite)}
                subtitle={
                  favorite.launch
                    ? describeLaunch(favorite.launch)
                    : translate('today.launchPicker.unlisted')
                }
                isChecked={favorite.launchId === activeLaunchId}
                onPress={() => selectLaunch(favorite.launchId)}
                testID={`launchPicker.launch.${favorite.launchId}`}
              />
            </View>
            <IconButton
              icon="trash-can-outline"
              color="muted"
              label={translate('today.launchPicker.remove', { name: getFavoriteName(favorite) })}
              onPress={() => void confirmRemoval(favorite)}
              testID={`launchPicker.remove.${favorite.launchId}`}
            />
          </View>
        ))}
      </View>
      <Button
        label={translate('today.findLaunch')}
        variant="outlined"
        icon="magnify"
        onPress={openSearch}
        testID="launchPicker.search"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  option: { flex: 1 },
});
