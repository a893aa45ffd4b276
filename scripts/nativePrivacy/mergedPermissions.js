import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { UNUSED_MAVEN_PERMISSIONS } from '../../plugins/blockedPermissions';

async function readLibraryManifests(projectDirectory) {
  const { packages } = JSON.parse(readFileSync(path.join(projectDirectory, 'package-lock.json')));
  const documents = await Promise.all(
    Object.keys(packages)
      .map((directory) =>
        path.join(projectDirectory, directory, 'android/src/main/AndroidManifest.xml'),
      )
      .filter(existsSync)
      .map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  return documents.map(({ manifest }) => manifest);
}

function listPermissions(manifest) {
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isRemoved: attributes['tools:node'] === 'remove',
  }));
}

/**
 * Returns the sorted permission names that remain when `appManifest` is merged with the manifest of
 * every installed package and with the known permissions of their Maven dependencies.
 */
export async function listMergedPermissions(projectDirectory, appManifest) {
  const manifests = [appManifest, ...(await readLibraryManifests(projectDirectory))];
  const declaredNames = manifests.flatMap(listPermissions).map(({ name }) => name);
  const removedNames = listPermissions(appManifest)
    .filter(({ isRemoved }) => isRemoved)
    .map(({ name }) => name);
  return [...new Set([...declaredNames, ...UNUSED_MAVEN_PERMISSIONS])]
    .filter((name) => !removedNames.includes(name))
    .sort();
}
