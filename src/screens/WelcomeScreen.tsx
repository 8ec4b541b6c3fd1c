import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { WelcomeHero } from '../features/auth/WelcomeHero';
import { translate } from '../i18n/translate';
import type { RootScreenProps } from '../routes';
import { startVisitorSession, useSessionStore } from '../store/sessionStore';
import { COLUMN_WIDTH, SPACING } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const hasSessionExpired = useSessionStore((state) => state.hasSessionExpired);
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.screen} testID="welcome.screen">
      <WelcomeHero />
      <SafeAreaView edges={['bottom']} style={styles.content}>
        <View style={styles.pitch}>
          <Text variant="title" align="center">
            {translate('auth.welcome.headline')}
          </Text>
          <Text color="muted" align="center">
            {translate('auth.welcome.message')}
          </Text>
        </View>
        {hasSessionExpired && (
          <Notice
            message={translate('auth.welcome.sessionExpired')}
            testID="welcome.sessionExpired"
          />
        )}
        <Button
          label={translate('common.signIn')}
          onPress={() => navigation.navigate('SignIn')}
          testID="welcome.signIn"
        />
        <Button
          variant="outlined"
          label={translate('auth.signUp.title')}
          onPress={() => navigation.navigate('SignUp')}
          testID="welcome.signUp"
        />
        <Button
          variant="ghost"
          label={translate('auth.welcome.browse')}
          onPress={startVisitorSession}
          testID="welcome.browse"
        />
      </SafeAreaView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH.narrow,
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  pitch: { gap: SPACING.sm, marginBottom: SPACING.md },
});
