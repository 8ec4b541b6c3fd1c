import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HullSilhouette } from './HullSilhouette';
import { type Hull, hullSchema } from '../../../core/schemas/boat';
import { translate } from '../../i18n/translate';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

interface HullPickerProps {
  value: Hull | undefined;
  error: string | undefined;
  onChange: (hull: Hull) => void;
}

export function HullPicker({ value, error, onChange }: HullPickerProps): ReactElement {
  const styles = useStyles();
  const label = translate('boats.form.hull');
  return (
    <View style={styles.picker}>
      <Text variant="control">{label}</Text>
      {error !== undefined && <FieldError message={error} testID="boatForm.hull.error" />}
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {hullSchema.options.map((hull) => (
          <HullOption key={hull} hull={hull} isSelected={hull === value} onSelect={onChange} />
        ))}
      </View>
    </View>
  );
}

interface HullOptionProps {
  hull: Hull;
  isSelected: boolean;
  onSelect: (hull: Hull) => void;
}

function HullOption({ hull, isSelected, onSelect }: HullOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isActive={isSelected}
      onPress={() => onSelect(hull)}
      style={[styles.option, isSelected && styles.selectedOption]}
      testID={`boatForm.hull.${hull}`}
    >
      <HullSilhouette hull={hull} width={112} color={isSelected ? 'accent' : 'muted'} />
      <Text variant="bodyStrong" align="center">
        {translate(`boats.hulls.${hull}.name`)}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {translate(`boats.hulls.${hull}.description`)}
      </Text>
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="check-circle" size={20} color="accent" />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { gap: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexGrow: 1, flexBasis: '40%', alignItems: 'center', gap: 0, padding: SPACING.sm },
  selectedOption: { backgroundColor: colors.accentFill },
  checkmark: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
