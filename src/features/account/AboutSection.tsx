import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { openExternalLink } from '../../services/externalLinks';
import { MenuCard } from '../../ui/MenuCard';
import { MenuRow } from '../../ui/MenuRow';
import { Notice } from '../../ui/Notice';
import { SectionHeading } from '../../ui/SectionHeading';

const HELP_URL = 'https://www.weather.gov/safety/safeboating';

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title={translate('account.about')} />
      <Notice
        icon="ship-wheel"
        title={translate('onboarding.notice.title')}
        message={translate('onboarding.notice.message')}
      />
      <MenuCard>
        <MenuRow
          icon="shield-lock"
          title={translate('account.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
          testID="account.privacy"
        />
        <MenuRow
          icon="database"
          title={translate('account.credits.title')}
          onPress={() => navigation.navigate('Credits')}
          testID="account.credits"
        />
        <MenuRow
          role="link"
          icon="lifebuoy"
          title={translate('account.help.title')}
          subtitle={translate('account.help.subtitle')}
          onPress={() => openExternalLink(HELP_URL)}
        />
      </MenuCard>
    </>
  );
}
