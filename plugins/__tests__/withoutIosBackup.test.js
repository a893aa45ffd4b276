import withoutIosBackup from '../withoutIosBackup';
import { runMod } from './runMod';

const APP_DELEGATE = `
  ) -> Bool {
    let delegate = ReactNativeDelegate()
    let factory = ExpoReactNativeFactory(delegate: delegate)
  }`;

async function modifyAppDelegate(contents) {
  const appDelegate = await runMod(withoutIosBackup, {
    platform: 'ios',
    modName: 'appDelegate',
    modResults: { language: 'swift', contents },
  });
  return appDelegate.contents;
}

test('excludes the database directory before React Native starts', async () => {
  const contents = await modifyAppDelegate(APP_DELEGATE);

  expect(contents).toMatch(/-> Bool.*"SQLite".*isExcludedFromBackup = true.*let delegate/s);
});

test('changes nothing on a second prebuild', async () => {
  const contents = await modifyAppDelegate(APP_DELEGATE);

  expect(await modifyAppDelegate(contents)).toBe(contents);
});

test('fails the prebuild when the template lacks the anchor statement', async () => {
  await expect(modifyAppDelegate('class AppDelegate {}')).rejects.toThrow('Failed to match');
});
