import withoutRemotePush from '../withoutRemotePush';
import { runManifestMod, runMod } from './runMod';

test('removes only the push entitlement', async () => {
  const entitlements = await runMod(withoutRemotePush, {
    platform: 'ios',
    modName: 'entitlements',
    modResults: { 'aps-environment': 'development', 'keychain-access-groups': [] },
  });

  expect(entitlements).toEqual({ 'keychain-access-groups': [] });
});

test('disables the automatic initialization of Firebase Messaging', async () => {
  const application = await runManifestMod(withoutRemotePush);

  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
  });
});
