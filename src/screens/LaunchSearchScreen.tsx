import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { LaunchKind } from '../../core/schemas/launch';
import { KindFilter } from '../features/search/KindFilter';
import { SearchField } from '../features/search/SearchField';
import { SearchList } from '../features/search/SearchList';
import { useCatalog } from '../hooks/useCatalog';
import { useGoBack } from '../hooks/useGoBack';
import { translate } from '../i18n/translate';
import type { RootScreenProps } from '../routes';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/Screen';

export function LaunchSearchScreen({ route }: RootScreenProps<'LaunchSearch'>): ReactElement {
  const goBack = useGoBack();
  const catalogIndex = useCatalog();
  // Never defer `query`: FlashList mutates its layouts during render and throws after an
  // interrupted one.
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<LaunchKind>();

  return (
    <Screen
      title={translate('search.title')}
      onBack={goBack}
      header={
        <>
          <SearchField query={query} onChange={setQuery} />
          <KindFilter kind={kind} onChange={setKind} />
        </>
      }
      isScrollable={false}
      contentStyle={styles.content}
      testID="search.screen"
    >
      {catalogIndex ? (
        <SearchList
          catalogIndex={catalogIndex}
          query={query.trim()}
          kind={kind}
          isOnboarding={route.params?.isOnboarding ?? false}
          onClearKind={() => setKind(undefined)}
        />
      ) : (
        <LoadingState label={translate('search.loading')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The list applies the gutter itself, so that its scroll bar sits at the screen's edge.
  content: { paddingHorizontal: 0 },
});
