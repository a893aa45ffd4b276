import { BackHandler } from 'react-native';

/** Sends Android's Back button to `listener` alone, until the returned function is called. */
function intercept(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

export function createBackButton() {
  return { intercept, exitApp: () => BackHandler.exitApp() };
}
