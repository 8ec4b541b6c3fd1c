import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LaunchRow } from './LaunchRow';
import type { ListItem } from './listItems';
import { RemovableRow } from './RemovableRow';
import { translate } from '../../i18n/translate';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { MenuRow } from '../../ui/MenuRow';
import { SectionHeading } from '../../ui/SectionHeading';

interface SearchListRowProps {
  item: ListItem;
  isSaving: boolean;
  onSelect: (launchId: string) => void;
}

export function SearchListRow({ item, isSaving, onSelect }: SearchListRowProps): ReactElement {
  if (item.type === 'heading') {
    return (
      <View style={styles.heading}>
        <SectionHeading title={item.title} />
      </View>
    );
  }

  if (item.type === 'unlistedFavorite') {
    const { launchId, launchName } = item.favorite;
    return (
      <RemovableRow launchId={launchId} launchName={launchName}>
        <MenuRow
          leading={<Icon name="map-marker-off" size={40} color="muted" />}
          title={launchName}
          subtitle={translate('search.unlisted')}
          testID={`search.favorite.${launchId}`}
        />
      </RemovableRow>
    );
  }

  const { launch } = item;
  const row = (
    <LaunchRow
      launch={launch}
      isSaving={isSaving}
      onPress={() => onSelect(launch.id)}
      testID={`search.${item.type}.${launch.id}`}
    />
  );
  if (item.type === 'result') return row;
  return (
    <RemovableRow launchId={launch.id} launchName={launch.name}>
      {row}
    </RemovableRow>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.sm },
});
