import type { ReactElement } from 'react';

import { FEATURE_ICONS, SUBSCRIBER_FEATURES } from './subscriberFeatures';
import { translate } from '../../i18n/translate';
import { MenuCard } from '../../ui/MenuCard';
import { MenuRow } from '../../ui/MenuRow';

export function FeatureList(): ReactElement {
  return (
    <MenuCard>
      {SUBSCRIBER_FEATURES.map((feature) => (
        <MenuRow
          key={feature}
          icon={FEATURE_ICONS[feature]}
          title={translate(`subscription.features.${feature}.title`)}
          subtitle={translate(`subscription.features.${feature}.summary`)}
        />
      ))}
    </MenuCard>
  );
}
