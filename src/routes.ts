import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type LaunchTab = 'today' | 'outlook' | 'route' | 'camera';

export type TabParamList = {
  Today: undefined;
  Map: undefined;
  Boats: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  /** Signing in returns a visitor to the previous screen and saves `saveLaunchId`. */
  SignIn: { saveLaunchId?: string } | undefined;
  SignUp: undefined;
  RequestEmailLink: undefined;
  ForgotPassword: undefined;
  /** Opened by an emailed sign-in link. */
  EmailLink: { token?: string } | undefined;
  /** Opened by an emailed password reset link. */
  ResetPassword: { token?: string } | undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** With `isOnboarding`, a selection returns to the previous screen instead of opening it. */
  LaunchSearch: { isOnboarding?: boolean } | undefined;
  LaunchDetail: { launchId: string; tab?: LaunchTab };
  BoatForm: { boatId?: string } | undefined;
  Paywall: undefined;
  Privacy: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
    interface RootParamList extends RootStackParamList {}
  }
}
