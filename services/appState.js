import { AppState } from 'react-native';

/**
 * Android has no 'inactive' state. It reports 'background' whenever another activity is in front,
 * which includes permission dialogs, the share sheet and the file picker.
 */
function subscribe(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function createAppState() {
  return { subscribe };
}
