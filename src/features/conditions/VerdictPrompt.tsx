import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { translate } from '../../i18n/translate';
import { selectIsSignedIn, useSessionStore } from '../../store/sessionStore';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';

/** Shown instead of verdicts, which need an account and a boat. */
export function VerdictPrompt(): ReactElement {
  const navigation = useNavigation();
  const isSignedIn = useSessionStore(selectIsSignedIn);
  const kind = isSignedIn ? 'noBoat' : 'visitor';
  return (
    <Card style={styles.card}>
      <EmptyState
        icon="sail-boat"
        title={translate(`conditions.${kind}.title`)}
        message={translate(`conditions.${kind}.message`)}
        action={{
          label: translate(isSignedIn ? 'conditions.noBoat.action' : 'common.signIn'),
          onPress: () => navigation.navigate(isSignedIn ? 'BoatForm' : 'SignIn'),
          testID: `today.${kind}.action`,
        }}
        testID={`today.${kind}`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
