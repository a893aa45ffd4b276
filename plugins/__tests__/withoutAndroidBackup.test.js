import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import withoutAndroidBackup from '../withoutAndroidBackup';
import { runManifestMod, runMod } from './runMod';

let platformProjectRoot;

beforeEach(() => {
  platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'ownsky-android-'));
});

afterEach(() => rmSync(platformProjectRoot, { recursive: true }));

test('references the extraction rules in the manifest', async () => {
  const application = await runManifestMod(withoutAndroidBackup);

  expect(application.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
});

test.each(['cloud-backup', 'device-transfer'])('excludes the file domain from %s', async (mode) => {
  const modRequest = { platformProjectRoot };

  await runMod(withoutAndroidBackup, { platform: 'android', modName: 'dangerous', modRequest });

  const rules = await XML.readXMLAsync({
    path: path.join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml'),
  });
  const [{ exclude }] = rules['data-extraction-rules'][mode];
  expect(exclude).toContainEqual({ $: { domain: 'file', path: '.' } });
});
