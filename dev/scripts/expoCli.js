const { spawn } = require('node:child_process');
const path = require('node:path');

const PREVIEW_ROOT = path.dirname(__dirname);

/** Runs the Expo CLI offline on the preview project, and exits with its exit code. */
function runExpo(cliArguments, environment = {}) {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: PREVIEW_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'inherit',
  });
  process.on('SIGTERM', () => child.kill());
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
}

module.exports = { PREVIEW_ROOT, runExpo };
