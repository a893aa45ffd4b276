/** Runs one mod that `plugin` registers, as prebuild does, and returns its results. */
export async function runMod(plugin, { platform, modName, modResults, modRequest = {} }) {
  const config = plugin({ name: 'Ownsky', slug: 'ownsky' });
  const result = await config.mods[platform][modName]({ ...config, modResults, modRequest });
  return result.modResults;
}

/** Runs the manifest mod of `plugin` on a minimal manifest, and returns its application element. */
export async function runManifestMod(plugin) {
  const application = { $: { 'android:name': '.MainApplication' } };
  const modResults = { manifest: { $: {}, application: [application] } };
  const { manifest } = await runMod(plugin, {
    platform: 'android',
    modName: 'manifest',
    modResults,
  });
  return manifest.application[0];
}
