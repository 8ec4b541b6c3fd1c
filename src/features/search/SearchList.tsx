import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';

import type { ListItem } from './listItems';
import { LocationPrompt } from './LocationPrompt';
import { NoMatchState } from './NoMatchState';
import { SearchListRow } from './SearchListRow';
import { useLaunchSelection } from './useLaunchSelection';
import { useSearchList } from './useSearchList';
import type { CatalogIndex } from '../../../core/catalog/catalogIndex';
import type { LaunchKind } from '../../../core/schemas/launch';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { translate } from '../../i18n/translate';
import { SPACING } from '../../theme/tokens';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';

interface SearchListProps {
  catalogIndex: CatalogIndex;
  query: string;
  kind: LaunchKind | undefined;
  isOnboarding: boolean;
  onClearKind: () => void;
}

/** Waits for a pause in typing, so that the count does not interrupt the keyboard's echo. */
const ANNOUNCEMENT_DELAY_MS = 1_000;

function useResultCountAnnouncement(query: string, count: number): void {
  useEffect(() => {
    if (query === '') return;
    const timer = setTimeout(() => {
      AccessibilityInfo.announceForAccessibility(translate('search.resultCount', { count }));
    }, ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query, count]);
}

export function SearchList({
  catalogIndex,
  query,
  kind,
  isOnboarding,
  onClearKind,
}: SearchListProps): ReactElement {
  const location = useDeviceLocation();
  const origin = location.position ?? undefined;
  const { items, isEmptiedByFilter } = useSearchList(catalogIndex, { query, kind, origin });
  const { selectLaunch, pendingLaunchId } = useLaunchSelection(isOnboarding);
  useResultCountAnnouncement(query, items.length);

  const listRef = useRef<FlashListRef<ListItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query, kind]);

  function renderEmptyState(): ReactElement {
    if (query === '') {
      return (
        <EmptyState
          icon="map-marker-radius"
          title={translate('search.intro.title')}
          message={translate('search.intro.message')}
        />
      );
    }
    if (kind && isEmptiedByFilter) {
      return (
        <EmptyState
          icon="filter-variant"
          title={translate(`search.noMatch.otherKind.${kind}`)}
          action={{ label: translate('search.noMatch.showAll'), onPress: onClearKind }}
        />
      );
    }
    return <NoMatchState isOnboarding={isOnboarding} />;
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => (
        <SearchListRow
          item={item}
          isSaving={item.key === pendingLaunchId}
          onSelect={selectLaunch}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={query === '' ? <LocationPrompt location={location} /> : null}
      ListEmptyComponent={renderEmptyState()}
      // The default follows the top row as results reorder, which scrolls the best match away.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={styles.content}
      testID="search.list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
