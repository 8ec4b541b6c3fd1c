import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HullSilhouette } from './HullSilhouette';
import type { Boat } from '../../../core/schemas/boat';
import { describeBoat } from '../../../core/voice/describeBoat';
import { describeBoatLimits } from '../../../core/voice/describeBoatLimits';
import { translate } from '../../i18n/translate';
import { SPACING } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';

interface BoatCardProps {
  boat: Boat;
  isActive: boolean;
  onSelect: () => void;
  onEdit: () => void;
}

export function BoatCard({ boat, isActive, onSelect, onEdit }: BoatCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const color = isActive ? 'accent' : 'muted';
  return (
    <View>
      <Card
        role="radio"
        aria-checked={isActive}
        isActive={isActive}
        onPress={onSelect}
        style={styles.card}
        testID={`boats.boat.${boat.id}`}
      >
        <View style={[styles.row, styles.titleRow]}>
          <Icon name={isActive ? 'radiobox-marked' : 'radiobox-blank'} size={24} color={color} />
          <View style={styles.text}>
            <Text variant="section">{boat.name}</Text>
            <Text color="muted">{describeBoat(boat)}</Text>
          </View>
        </View>
        <View style={!isLargeText && styles.row}>
          <HullSilhouette hull={boat.hull} width={112} color={color} />
          <Text variant="caption" color="muted" style={!isLargeText && styles.text}>
            {describeBoatLimits(boat)}
          </Text>
        </View>
      </Card>
      {/* A sibling of the card, because screen readers cannot reach a control inside a control. */}
      <View style={styles.editButton}>
        <IconButton
          icon="pencil"
          label={translate('boats.edit', { name: boat.name })}
          onPress={onEdit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titleRow: { marginRight: SPACING.xxl },
  text: { flex: 1 },
  editButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
