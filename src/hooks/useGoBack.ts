import { useNavigation } from '@react-navigation/native';

/** Returns a back handler that opens the tabs when a deep link left no previous screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Tabs' }] });
  };
}
