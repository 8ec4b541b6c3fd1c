import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from '../routes';
import { BoatFormScreen } from '../screens/BoatFormScreen';
import { CreditsScreen } from '../screens/CreditsScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { EmailLinkScreen } from '../screens/EmailLinkScreen';
import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen';
import { LaunchDetailScreen } from '../screens/LaunchDetailScreen';
import { LaunchSearchScreen } from '../screens/LaunchSearchScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { RequestEmailLinkScreen } from '../screens/RequestEmailLinkScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { selectAppFlow, useSessionStore } from '../store/sessionStore';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * The session decides which screens exist. A screen closes when its condition turns false or its
 * `navigationKey` changes, and an empty stack opens the first screen.
 *
 * With Metro's inline requires, `getComponent` defers a screen's modules until its first visit.
 */
export function RootNavigator(): ReactElement {
  const flow = useSessionStore(selectAppFlow);
  const token = useSessionStore((state) => state.token);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {flow === 'welcome' && <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />}
      {flow === 'onboarding' && (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      )}
      {flow === 'main' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
          <Stack.Screen name="LaunchDetail" getComponent={() => LaunchDetailScreen} />
          <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
        </Stack.Group>
      )}
      {flow === 'main' && token !== null && (
        <Stack.Group navigationKey={token}>
          <Stack.Screen name="BoatForm" getComponent={() => BoatFormScreen} />
          <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
        </Stack.Group>
      )}
      {token === null && (
        <Stack.Group>
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
          <Stack.Screen name="SignUp" getComponent={() => SignUpScreen} />
          <Stack.Screen name="RequestEmailLink" getComponent={() => RequestEmailLinkScreen} />
          <Stack.Screen name="ForgotPassword" getComponent={() => ForgotPasswordScreen} />
        </Stack.Group>
      )}
      {flow !== 'welcome' && (
        <Stack.Screen
          name="LaunchSearch"
          navigationKey={flow}
          getComponent={() => LaunchSearchScreen}
        />
      )}
      <Stack.Group navigationKey={token ?? 'signedOut'}>
        <Stack.Screen name="EmailLink" getComponent={() => EmailLinkScreen} />
        <Stack.Screen name="ResetPassword" getComponent={() => ResetPasswordScreen} />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
