import type { ReactElement } from 'react';

import { useCatalog } from '../hooks/useCatalog';
import { useGoBack } from '../hooks/useGoBack';
import { translate } from '../i18n/translate';
import { openExternalLink } from '../services/externalLinks';
import { Card } from '../ui/Card';
import { MenuCard } from '../ui/MenuCard';
import { MenuRow } from '../ui/MenuRow';
import { Screen } from '../ui/Screen';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';

const SOURCE_URLS = {
  ndbc: 'https://www.ndbc.noaa.gov',
  coops: 'https://tidesandcurrents.noaa.gov',
  nws: 'https://www.weather.gov/marine',
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  gshhg: 'https://www.gnu.org/licenses/lgpl-3.0.html',
  geoNames: 'https://www.geonames.org',
  mapLibre: 'https://maplibre.org',
  inter: 'https://rsms.me/inter',
  icons: 'https://pictogrammers.com/library/mdi',
};

export function CreditsScreen(): ReactElement {
  const goBack = useGoBack();
  const catalogCredits = useCatalog()?.catalog.credits;

  return (
    <Screen title={translate('account.credits.title')} onBack={goBack} testID="credits.screen">
      <SectionHeading title={translate('account.credits.conditions')} />
      <MenuCard>
        <SourceLink source="ndbc" />
        <SourceLink source="coops" />
        <SourceLink source="nws" />
      </MenuCard>
      <Text variant="caption" color="muted">
        {translate('account.credits.disclaimer')}
      </Text>

      <SectionHeading title={translate('account.credits.places')} />
      {catalogCredits && (
        <Card>
          {catalogCredits.map((credit) => (
            <Text key={credit}>{credit}</Text>
          ))}
        </Card>
      )}
      <MenuCard>
        <SourceLink source="openStreetMap" />
        <SourceLink source="gshhg" />
        <SourceLink source="geoNames" />
        <SourceLink source="mapLibre" />
      </MenuCard>

      <SectionHeading title={translate('account.credits.design')} />
      <MenuCard>
        <SourceLink source="inter" />
        <SourceLink source="icons" />
      </MenuCard>
    </Screen>
  );
}

function SourceLink({ source }: { source: keyof typeof SOURCE_URLS }): ReactElement {
  return (
    <MenuRow
      role="link"
      title={translate(`account.credits.${source}.title`)}
      subtitle={translate(`account.credits.${source}.body`)}
      onPress={() => openExternalLink(SOURCE_URLS[source])}
    />
  );
}
