import type { ReactElement } from 'react';

import { PinDetails } from './PinDetails';
import { type CatalogIndex, findLaunchPoint } from '../../../core/catalog/catalogIndex';
import { translate } from '../../i18n/translate';
import { LaunchKindGlyph } from '../../ui/LaunchKindGlyph';
import { MenuRow } from '../../ui/MenuRow';
import { Sheet } from '../../ui/Sheet';
import { describeLaunch } from '../launch/launchText';

interface PinSheetProps {
  catalogIndex: CatalogIndex;
  /** None closes the sheet, one shows its details, and several offer a choice. */
  launchIds: string[];
  onSelect: (launchIds: string[]) => void;
}

export function PinSheet({ catalogIndex, launchIds, onSelect }: PinSheetProps): ReactElement {
  const launches = launchIds.flatMap((id) => findLaunchPoint(catalogIndex, id) ?? []);
  const onlyLaunch = launches.length === 1 ? launches[0] : undefined;
  const listTitle = translate('map.sheet.choose', { launchCount: launches.length });
  const closeSheet = (): void => onSelect([]);

  return (
    <Sheet
      isOpen={launches.length > 0}
      onClose={closeSheet}
      label={onlyLaunch?.name ?? listTitle}
      title={onlyLaunch ? undefined : listTitle}
      testID="map.sheet"
    >
      {onlyLaunch ? (
        <PinDetails launch={onlyLaunch} onClose={closeSheet} />
      ) : (
        launches.map((launch) => (
          <MenuRow
            key={launch.id}
            title={launch.name}
            subtitle={describeLaunch(launch)}
            leading={<LaunchKindGlyph kind={launch.kind} />}
            onPress={() => onSelect([launch.id])}
            testID={`map.sheet.choice.${launch.id}`}
          />
        ))
      )}
    </Sheet>
  );
}
