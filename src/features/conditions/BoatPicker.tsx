import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { MAX_BOAT_COUNT } from '../../../core/schemas/boat';
import { describeBoat } from '../../../core/voice/describeBoat';
import { translate } from '../../i18n/translate';
import { selectActiveBoat, setActiveBoat, useAccountStore } from '../../store/accountStore';
import { Button } from '../../ui/Button';
import { MenuRow } from '../../ui/MenuRow';
import { Pill } from '../../ui/Pill';
import { Sheet } from '../../ui/Sheet';
import { HullSilhouette } from '../boats/HullSilhouette';

export function BoatPicker(): ReactElement | null {
  const navigation = useNavigation();
  const boats = useAccountStore((state) => state.boats);
  const activeBoat = useAccountStore(selectActiveBoat);
  const [isOpen, setIsOpen] = useState(false);
  if (!activeBoat) return null;

  function selectBoat(boatId: string): void {
    setIsOpen(false);
    setActiveBoat(boatId);
    void selectionAsync();
  }

  function openBoatForm(): void {
    setIsOpen(false);
    navigation.navigate('BoatForm');
  }

  const title = translate('conditions.boatPicker.title');
  const boatLabel = `${activeBoat.name} · ${describeBoat(activeBoat)}`;
  return (
    <>
      <Pill
        label={boatLabel}
        aria-label={translate('conditions.boatPicker.label', { boat: boatLabel })}
        icon="sail-boat"
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        testID="today.boatPicker"
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        label={title}
        title={title}
        testID="boatPicker.sheet"
      >
        <View role="radiogroup" aria-label={title}>
          {boats.map((boat) => (
            <MenuRow
              key={boat.id}
              title={boat.name}
              subtitle={describeBoat(boat)}
              trailing={<HullSilhouette hull={boat.hull} width={88} color="muted" />}
              isChecked={boat.id === activeBoat.id}
              onPress={() => selectBoat(boat.id)}
              testID={`boatPicker.boat.${boat.id}`}
            />
          ))}
        </View>
        {boats.length < MAX_BOAT_COUNT && (
          <Button
            label={translate('conditions.noBoat.action')}
            variant="outlined"
            icon="plus"
            onPress={openBoatForm}
          />
        )}
      </Sheet>
    </>
  );
}
