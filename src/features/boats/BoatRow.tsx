import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { BoatCard } from './BoatCard';
import { confirmAndDeleteBoat } from './confirmAndDeleteBoat';
import type { Boat } from '../../../core/schemas/boat';
import { translate } from '../../i18n/translate';
import { setActiveBoat } from '../../store/accountStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** A boat's card, with a swipe that reveals Delete. */
export function BoatRow({ boat, isActive }: { boat: Boat; isActive: boolean }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  const renderDeleteAction = (): ReactElement => (
    <Touchable
      aria-label={translate('boats.delete.label', { name: boat.name })}
      aria-hidden={!isSwiped}
      disabled={!isSwiped}
      onPress={() => {
        swipeableRef.current?.close();
        void confirmAndDeleteBoat(boat);
      }}
      style={styles.deleteAction}
    >
      <Icon name="delete" size={24} color="onVerdict" />
      <Text variant="control" color="onVerdict">
        {translate('boats.delete.action')}
      </Text>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <BoatCard
        boat={boat}
        isActive={isActive}
        onSelect={() => {
          // The release that ends a swipe must not change the active boat.
          if (!isSwiped) setActiveBoat(boat.id);
        }}
        onEdit={() => navigation.navigate('BoatForm', { boatId: boat.id })}
      />
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  deleteAction: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginLeft: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.nogo,
  },
}));
