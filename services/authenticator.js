import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

const CANCEL_ERRORS = ['user_cancel', 'app_cancel', 'system_cancel'];

/** Returns whether the device has a passcode or biometrics. */
async function isAvailable() {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Returns 'success', 'canceled', 'failed', or 'unavailable' when the device has no passcode. */
async function authenticate(promptMessage) {
  try {
    // The enrolled level decides this, because Android also reports a busy sensor as
    // 'not_available', and that must not unlock the app.
    if (!(await isAvailable())) {
      return 'unavailable';
    }
    const { success, error } = await authenticateAsync({
      promptMessage,
      requireConfirmation: false,
    });
    if (success) {
      return 'success';
    }
    return CANCEL_ERRORS.includes(error) ? 'canceled' : 'failed';
  } catch {
    return 'failed';
  }
}

export function createAuthenticator() {
  return { isAvailable, authenticate };
}
