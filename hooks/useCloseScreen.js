import { router, useNavigation } from 'expo-router';
import { useHasProfile } from './useStores';

/**
 * Returns a function that leaves this screen for the previous one, or for the app's first screen
 * when a link opened this one directly. A second call does nothing, so a double tap is safe.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  const hasProfile = useHasProfile();

  return function closeScreen() {
    if (!navigation.isFocused()) {
      return;
    }
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      router.replace(hasProfile ? '/' : '/welcome');
    }
  };
}
