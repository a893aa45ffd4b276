import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { createAuthenticator } from '../authenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const PROMPT_MESSAGE = 'Unlock Ownsky';
const authenticator = createAuthenticator();

beforeEach(() => {
  jest.clearAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: true });
});

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_WEAK', true],
  ['BIOMETRIC_STRONG', true],
])('with security level %s, availability is %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await authenticator.isAvailable()).toBe(expected);
});

test('shows the prompt message and keeps the passcode fallback', async () => {
  await authenticator.authenticate(PROMPT_MESSAGE);

  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: PROMPT_MESSAGE,
    requireConfirmation: false,
  });
});

test('reports a successful authentication', async () => {
  expect(await authenticator.authenticate(PROMPT_MESSAGE)).toBe('success');
});

test.each([
  ['user_cancel', 'canceled'],
  ['system_cancel', 'canceled'],
  ['app_cancel', 'canceled'],
  ['authentication_failed', 'failed'],
  ['lockout', 'failed'],
  ['not_available', 'failed'],
  ['unknown: -1004, User interaction required.', 'failed'],
])('reports the error %s as %s on a device with a passcode', async (error, expected) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await authenticator.authenticate(PROMPT_MESSAGE)).toBe(expected);
});

test('reports unavailable once the passcode has been removed', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await authenticator.authenticate(PROMPT_MESSAGE)).toBe('unavailable');
});

test('reports a native exception as failed', async () => {
  authenticateAsync.mockRejectedValue(new Error('The current activity is no longer available'));

  expect(await authenticator.authenticate(PROMPT_MESSAGE)).toBe('failed');
});
