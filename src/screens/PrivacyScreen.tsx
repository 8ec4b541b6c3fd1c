import { Fragment, type ReactElement } from 'react';

import { useGoBack } from '../hooks/useGoBack';
import { translate } from '../i18n/translate';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';

const SECTIONS = ['server', 'location', 'providers', 'deletion'] as const;

export function PrivacyScreen(): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen title={translate('account.privacy.title')} onBack={goBack} testID="privacy.screen">
      <Notice icon="shield-lock" message={translate('account.privacy.summary')} />
      {SECTIONS.map((section) => (
        <Fragment key={section}>
          <SectionHeading title={translate(`account.privacy.${section}.title`)} />
          <Text>{translate(`account.privacy.${section}.body`)}</Text>
        </Fragment>
      ))}
    </Screen>
  );
}
