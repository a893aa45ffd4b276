const which = require('which');

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Keeps Chromium from making requests of its own. */
const OFFLINE_FLAGS = [
  '--no-first-run',
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** Returns CHROMIUM_PATH, else the path of an installed Chromium, else undefined. */
function findChromium() {
  const installedPaths = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true }));
  return process.env.CHROMIUM_PATH ?? installedPaths.find(Boolean);
}

module.exports = { findChromium, OFFLINE_FLAGS };
