import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type LaunchKind, launchKindSchema } from '../../../core/schemas/launch';
import { translate } from '../../i18n/translate';
import { SPACING } from '../../theme/tokens';
import { Pill } from '../../ui/Pill';

interface KindFilterProps {
  /** Undefined selects all kinds. */
  kind: LaunchKind | undefined;
  onChange: (kind: LaunchKind | undefined) => void;
}

const OPTIONS = [undefined, ...launchKindSchema.options];

export function KindFilter({ kind, onChange }: KindFilterProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={translate('search.filter.label')} style={styles.group}>
      {OPTIONS.map((option) => {
        const name = option ?? 'all';
        return (
          <Pill
            key={name}
            role="radio"
            label={translate(`search.filter.${name}`)}
            isSelected={option === kind}
            onPress={() => onChange(option)}
            testID={`search.filter.${name}`}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
