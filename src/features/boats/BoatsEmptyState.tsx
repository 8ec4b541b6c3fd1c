import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { selectIsSignedIn, useSessionStore } from '../../store/sessionStore';
import { EmptyState } from '../../ui/EmptyState';

const ACTIONS = {
  empty: { labelKey: 'boats.add', route: 'BoatForm', testID: 'boats.add' },
  visitor: { labelKey: 'common.signIn', route: 'SignIn', testID: 'boats.signIn' },
} as const;

export function BoatsEmptyState(): ReactElement {
  const navigation = useNavigation();
  const variant = useSessionStore(selectIsSignedIn) ? 'empty' : 'visitor';
  const { labelKey, route, testID } = ACTIONS[variant];
  return (
    <EmptyState
      icon="sail-boat"
      title={translate(`boats.${variant}.title`)}
      message={translate(`boats.${variant}.message`)}
      action={{ label: translate(labelKey), onPress: () => navigation.navigate(route), testID }}
    />
  );
}
