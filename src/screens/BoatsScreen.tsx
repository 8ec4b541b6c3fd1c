import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_BOAT_COUNT } from '../../core/schemas/boat';
import { BoatRow } from '../features/boats/BoatRow';
import { BoatsEmptyState } from '../features/boats/BoatsEmptyState';
import { translate } from '../i18n/translate';
import { selectActiveBoat, useAccountStore } from '../store/accountStore';
import { SPACING } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';

export function BoatsScreen(): ReactElement {
  const navigation = useNavigation();
  const boats = useAccountStore((state) => state.boats);
  const activeBoat = useAccountStore(selectActiveBoat);

  if (boats.length === 0) {
    return (
      <Screen title={translate('boats.title')} testID="boats.screen">
        <BoatsEmptyState />
      </Screen>
    );
  }

  return (
    <Screen
      title={translate('boats.title')}
      subtitle={translate('boats.subtitle')}
      testID="boats.screen"
    >
      <View role="radiogroup" aria-label={translate('boats.title')} style={styles.list}>
        {boats.map((boat) => (
          <BoatRow key={boat.id} boat={boat} isActive={boat === activeBoat} />
        ))}
      </View>
      {boats.length < MAX_BOAT_COUNT ? (
        <Button
          variant="outlined"
          icon="plus"
          label={translate('boats.add')}
          onPress={() => navigation.navigate('BoatForm')}
          testID="boats.add"
        />
      ) : (
        <Notice
          tone="neutral"
          message={translate('boats.limitReached', { limit: MAX_BOAT_COUNT })}
          testID="boats.limit"
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
