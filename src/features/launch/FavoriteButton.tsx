import { type ReactElement, useState } from 'react';

import { useFavoriteActions, useIsFavorite } from '../../hooks/useFavoriteActions';
import { translate } from '../../i18n/translate';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/toast';

export function FavoriteButton({ launchId }: { launchId: string }): ReactElement {
  const { saveFavorite, removeFavorite } = useFavoriteActions();
  const isFavorite = useIsFavorite(launchId);
  const [isPending, setIsPending] = useState(false);

  async function toggleFavorite(): Promise<void> {
    setIsPending(true);
    const hasChanged = await (isFavorite ? removeFavorite(launchId) : saveFavorite(launchId));
    setIsPending(false);
    if (hasChanged) showToast(translate(isFavorite ? 'launch.removed' : 'launch.saved'));
  }

  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      label={translate(isFavorite ? 'launch.remove' : 'launch.save')}
      disabled={isPending}
      onPress={() => void toggleFavorite()}
      testID="launch.favorite"
    />
  );
}
