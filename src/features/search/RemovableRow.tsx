import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFavoriteActions } from '../../hooks/useFavoriteActions';
import { translate } from '../../i18n/translate';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';

interface RemovableRowProps {
  launchId: string;
  launchName: string;
  children: ReactNode;
}

/** Puts a button that removes the favorite beside its row. */
export function RemovableRow({ launchId, launchName, children }: RemovableRowProps): ReactElement {
  const { removeFavorite } = useFavoriteActions();
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <IconButton
        icon="trash-can-outline"
        color="muted"
        label={translate('search.remove', { name: launchName })}
        onPress={() => void removeFavorite(launchId)}
        testID={`search.remove.${launchId}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the glyph, not its touch target, with the screen's gutter.
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  content: { flex: 1 },
});
